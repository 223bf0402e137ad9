import { View } from "react-native";

import { useSetDriveLinkEnabled } from "../../hooks/drives/useDriveLinks";
import { useReconnectAction } from "../../hooks/drives/useDrives";
import {
  formatLastSync,
  formatLinkCounts,
  getLinkBadge,
  getLinkProblem,
  isLinkPaused,
  isLinkSyncing,
} from "../../utils/drives/driveLinkStatus";
import { Badge } from "../ui/Badge";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { RowText } from "../ui/RowText";

export function DriveLinkStatus({ link, onChooseFolder }) {
  const retry = useSetDriveLinkEnabled(link);
  const problem = getLinkProblem(link);
  const actionsByRemedy = {
    reconnect: useReconnectAction(link),
    chooseFolder: { label: "Choose another folder", icon: "folder-open-outline", onPress: onChooseFolder },
    retry: { label: "Retry", icon: "refresh", isLoading: retry.isPending, onPress: () => retry.mutate(true) },
  };

  return (
    <>
      <View className="flex-row">
        <RowText
          label={formatLinkCounts(link)}
          description={formatLastSync(link)}
          accessory={<Badge {...getLinkBadge(link)} />}
        />
      </View>
      {isLinkSyncing(link) && (
        <ProgressBar label="Sync progress" progress={link.syncedCount / (link.syncedCount + link.pendingCount)} />
      )}
      {problem && <Banner message={problem.message} tone={isLinkPaused(link) ? "danger" : "warning"} />}
      {problem?.remedies.map((remedy, index) => (
        <Button key={remedy} variant={index === 0 ? "primary" : "secondary"} {...actionsByRemedy[remedy]} />
      ))}
    </>
  );
}
