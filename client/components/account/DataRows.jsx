import { useRouter } from "expo-router";

import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";

export function DataRows() {
  const router = useRouter();
  return (
    <RowGroup title="Your data">
      <SettingsRow icon="download-outline" label="Export my data" onPress={() => router.navigate("/export")} />
      <SettingsRow
        icon="arrow-undo-outline"
        label="Deleted projects"
        onPress={() => router.navigate("/deleted-projects")}
      />
      <SettingsRow icon="trash-outline" label="Delete account" onPress={() => router.navigate("/delete-account")} />
    </RowGroup>
  );
}
