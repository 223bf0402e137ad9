import { useRouter } from "expo-router";
import { View } from "react-native";

import { useDriveLinks } from "../../hooks/drives/useDriveLinks";
import { useReconnectAction } from "../../hooks/drives/useDrives";
import { getLinkProblem, isLinkPaused } from "../../utils/drives/driveLinkStatus";
import { hasPermission } from "../../utils/permissions";
import { Banner } from "../ui/Banner";

function PausedLinkBanner({ link }) {
  const router = useRouter();
  const reconnectAction = useReconnectAction(link);
  const reviewAction = { label: "Review", onPress: () => router.navigate(`/project-settings/${link.projectId}`) };
  const action = getLinkProblem(link).remedies.includes("reconnect") ? reconnectAction : reviewAction;
  return (
    <View className="px-4 pt-2">
      <Banner message={`${link.providerName} sync is paused`} action={action.isLoading ? undefined : action} />
    </View>
  );
}

/** Tells those who manage a project's sync, on the project's own screen, that it has stopped. */
export function DriveSyncAlert({ project }) {
  const pausedLink = useDriveLinks(project).data?.find(isLinkPaused);
  return pausedLink && hasPermission(project, "manageSync") ? <PausedLinkBanner link={pausedLink} /> : null;
}
