import { useRouter } from "expo-router";
import { View } from "react-native";

import { QueueRow, QueueRowDetail } from "./QueueRow";
import { useRetryUploads } from "../../hooks/uploads/useUploadActions";
import { useUploadProgress } from "../../hooks/uploads/useUploadRecords";
import { formatBytes } from "../../utils/byteSizes";
import { formatShortDate } from "../../utils/dates";
import { describeFailure } from "../../utils/uploads/uploadFailures";
import { formatUploadTime, getUploadName } from "../../utils/uploads/uploadListItems";
import { isStamped, LOCAL_RETENTION_MS } from "../../utils/uploads/uploadRecords";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { ProgressBar } from "../ui/ProgressBar";

function formatDetail({ record, errorCode }, progress) {
  if (errorCode) return describeFailure(errorCode).summary;
  if (!isStamped(record)) return "Stamping…";
  if (record.state === "uploaded") {
    return `On this phone until ${formatShortDate(new Date(record.uploadedAtMs + LOCAL_RETENTION_MS).toISOString())}`;
  }
  if (record.state === "uploading") return `${Math.round(progress * 100)}% of ${formatBytes(record.sizeBytes)}`;
  return record.errorCode
    ? `${describeFailure(record.errorCode).summary}. We’ll try again.`
    : formatBytes(record.sizeBytes);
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
      name={getUploadName(record, projects)}
      time={formatUploadTime(record)}
      state={record.state}
      onPress={errorCode ? onResolve : () => router.navigate(`/photos/${record.photoId}`)}
      onRetry={() => retryUploads(record)}
    >
      <QueueRowDetail isError={Boolean(errorCode)}>{formatDetail(item, progress)}</QueueRowDetail>
      {record.state === "uploading" && (
        <View className="mt-0.5">
          <ProgressBar label="Upload progress" progress={progress} />
        </View>
      )}
    </QueueRow>
  );
}
