import { View } from "react-native";

import { useIsOnline } from "../../hooks/useDeviceState";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { formatBytes } from "../../utils/byteSizes";
import { formatCount } from "../../utils/text";
import { Icon } from "../ui/Icon";
import { RowText } from "../ui/RowText";
import { ThemeScope } from "../ui/ThemeScope";

const listRecords = (rows) => rows.flatMap((row) => row.record ?? []);

function getSummary({ failedRows, uploadingRows, waitingRows }, isOnline) {
  const activeRecords = listRecords([...uploadingRows, ...waitingRows]);
  const photoCount = activeRecords.length + listRecords(failedRows).length;
  const label = `${formatCount(photoCount, "photo")} ${photoCount === 1 ? "is" : "are"} saved on this phone`;

  if (photoCount === 0) {
    const changeCount = failedRows.length + waitingRows.length;
    const description =
      changeCount > 0 ? `${formatCount(changeCount, "change")} still to sync.` : "Your team can see them.";
    return { icon: "cloud-done-outline", label: "All photos are uploaded", description };
  }
  if (activeRecords.length === 0) {
    return {
      icon: "alert-circle-outline",
      label: `${formatCount(photoCount, "photo")} didn’t upload`,
      description: "Still saved on this phone. Tap a photo for options.",
    };
  }
  if (!isOnline) {
    const description = `${photoCount === 1 ? "It’ll" : "They’ll"} upload when you have signal.`;
    return { icon: "cloud-offline-outline", label, description };
  }
  if (uploadingRows.length === 0)
    return { icon: "time-outline", label, description: "Snapline keeps trying by itself." };
  return {
    icon: "cloud-upload-outline",
    label: `Uploading ${formatCount(activeRecords.length, "photo")}`,
    description: `${formatBytes(activeRecords.reduce((sum, record) => sum + (record.sizeBytes ?? 0), 0))} to go.`,
  };
}

/** `rowGroups` is the result of groupUploadRows. */
export function UploadSummary({ rowGroups }) {
  const { icon, ...textProps } = getSummary(rowGroups, useIsOnline());
  const isLargeText = useIsLargeText();
  return (
    <ThemeScope scheme="dark">
      <View accessible role="status" className="flex-row items-center gap-3 rounded-xl bg-surface p-4">
        {!isLargeText && <Icon name={icon} size={30} color="accent-text" />}
        <RowText {...textProps} />
      </View>
    </ThemeScope>
  );
}
