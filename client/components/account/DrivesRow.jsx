import { useRouter } from "expo-router";
import { useWindowDimensions } from "react-native";

import { useDrives } from "../../hooks/drives/useDrives";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { SettingsRow } from "../ui/SettingsRow";

const RECONNECT_LABEL = "Reconnect drive";
// In a narrower window, the badge leaves too little room for the row's label.
const MIN_BADGE_WINDOW_WIDTH = 350;

export function DrivesRow() {
  const router = useRouter();
  const { width } = useWindowDimensions();
  const drives = useDrives().data?.items ?? [];
  const rowProps = { icon: "cloud-outline", label: "Drives", onPress: () => router.navigate("/drives") };

  if (!drives.some((drive) => drive.needsReconnect)) {
    return <SettingsRow {...rowProps} description={drives.map((drive) => drive.providerName).join(", ")} />;
  }
  return width >= MIN_BADGE_WINDOW_WIDTH ? (
    <SettingsRow {...rowProps}>
      <Badge label={RECONNECT_LABEL} icon="alert-circle" tone="danger" />
    </SettingsRow>
  ) : (
    <SettingsRow {...rowProps} description={RECONNECT_LABEL}>
      <Icon name="alert-circle" color="danger-text" />
    </SettingsRow>
  );
}
