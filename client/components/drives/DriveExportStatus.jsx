import { View } from "react-native";

import { useDrives, useReconnectAction } from "../../hooks/drives/useDrives";
import { useGoBack } from "../../hooks/useGoBack";
import { getErrorMessage } from "../../utils/errorMessages";
import { OfflineBanner } from "../app/OfflineBanner";
import { ScreenHeader } from "../app/ScreenHeader";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";

export function DriveExportStatus({ driveExport: { status, fileName, errorCode }, driveId, onRetry, onChooseFolder }) {
  const goBack = useGoBack();
  const drive = useDrives().data?.items.find(({ id }) => id === driveId);
  const reconnectAction = useReconnectAction({ provider: drive?.provider, driveId }, { onReconnected: onRetry });
  const driveName = drive?.providerName ?? "your drive";
  const retryAction = { label: "Retry", icon: "refresh", onPress: onRetry };
  const propsByStatus = {
    pending: {
      icon: "cloud-upload-outline",
      title: `Saving to ${driveName}`,
      message: "You can leave this screen. We’ll email you if the report doesn’t arrive.",
      action: { label: "Exporting…", variant: "secondary", isLoading: true },
    },
    done: {
      icon: "checkmark",
      title: `Saved to ${driveName}`,
      message: fileName,
      action: { label: "Done", onPress: goBack },
    },
    failed: {
      icon: "alert-circle-outline",
      title: "Couldn’t export the report",
      message: getErrorMessage({ code: errorCode }),
      action: errorCode === "drive_reconnect_required" ? reconnectAction : retryAction,
    },
  };
  return (
    <>
      <ScreenHeader title="Export to drive" />
      {status === "pending" && <OfflineBanner message="You’re offline. The export carries on." />}
      <View aria-live="polite" className="flex-1">
        <EmptyState {...propsByStatus[status]}>
          {status === "failed" && (
            <Button label="Choose another drive or folder" variant="link" className="mt-2" onPress={onChooseFolder} />
          )}
        </EmptyState>
      </View>
    </>
  );
}
