import { useRouter } from "expo-router";

import { DrivesRow } from "./DrivesRow";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";

export function CompanyRows() {
  const router = useRouter();
  return (
    <RowGroup title="Company">
      <SettingsRow icon="ribbon-outline" label="Name and logo" onPress={() => router.navigate("/company")} />
      <DrivesRow />
    </RowGroup>
  );
}
