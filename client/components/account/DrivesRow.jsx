import { useRouter } from "expo-router";

import { useDrives } from "../../hooks/useDrives";
import { Badge } from "../ui/Badge";
import { SettingsRow } from "../ui/SettingsRow";
import { Text } from "../ui/Text";

export function DrivesRow() {
  const router = useRouter();
  const drives = useDrives().data?.items ?? [];
  const needsReconnect = drives.some((drive) => drive.needsReconnect);
  return (
    <SettingsRow icon="cloud-outline" label="Drives" onPress={() => router.push("/drives")}>
      {needsReconnect && <Badge label="Reconnect drive" icon="alert-circle" tone="danger" />}
      {!needsReconnect && drives.length > 0 && (
        <Text variant="secondary" color="muted">
          {drives.length} connected
        </Text>
      )}
    </SettingsRow>
  );
}
