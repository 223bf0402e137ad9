import { useRouter } from "expo-router";
import { View } from "react-native";

import { QueueRow, QueueRowDetail } from "./QueueRow";
import { useRetryUploads } from "../../hooks/uploads/useUploadActions";
import { useUploadProgress } from "../../hooks/uploads/useUploadRecords";
import { formatBytes } from "../../utils/byteSizes";
import { joinDetails } from "../../utils/text";
import { describeFailure } from "../../utils/uploads/uploadFailures";
import { formatUploadTime, getUploadName } from "../../utils/uploads/uploadListItems";
import { isAwaitingRetry, isStamped } from "../../utils/uploads/uploadRecords";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { ProgressBar } from "../ui/ProgressBar";

function formatSize(record, progress) {
  if (!isStamped(record)) return record.state === "captured" && "Stamping…";
  const size = formatBytes(record.sizeBytes);
  return record.state === "uploading" ? `${Math.round(progress * 100)}% of ${size}` : size;
}

/** A press opens the photo, or calls `onResolve` when the row needs attention. */
export function UploadRow({ item, projects, onResolve }) {
  const { record, errorCode } = item;
  const router = useRouter();
  const retryUploads = useRetryUploads();
  const progress = useUploadProgress(record.id);

  return (
    <QueueRow
      item={item}
      picture={<PhotoThumbnail photo={record} versionId={record.id} className="h-[52px] w-[52px] rounded-lg" />}
      title={getUploadName(record, projects)}
      state={record.state}
      onPress={errorCode ? onResolve : () => router.navigate(`/photos/${record.photoId}`)}
      onRetry={() => retryUploads(record)}
    >
      <QueueRowDetail>{joinDetails(formatUploadTime(record), formatSize(record, progress))}</QueueRowDetail>
      {errorCode && <QueueRowDetail isError>{describeFailure(errorCode).summary}</QueueRowDetail>}
      {isAwaitingRetry(record) && <QueueRowDetail>{describeFailure(record.errorCode).summary}</QueueRowDetail>}
      {record.state === "uploading" && (
        <View className="mt-0.5">
          <ProgressBar label="Upload progress" progress={progress} />
        </View>
      )}
    </QueueRow>
  );
}
