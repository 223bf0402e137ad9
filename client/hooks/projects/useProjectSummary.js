import { useLastPendingCapture, usePendingUploadCount } from "../uploads/useUploadRecords";

/** The photo count, cover and last activity of `project`, including the photos that are only on this phone. */
export function useProjectSummary({ id, photoCount, coverPhoto, lastActivityAt }) {
  const pendingCount = usePendingUploadCount(id);
  const record = useLastPendingCapture(id);
  const isRecordLatest = record && Date.parse(record.capturedAt) > Date.parse(lastActivityAt);

  return {
    pendingCount,
    photoCount: photoCount + pendingCount,
    coverPhoto: coverPhoto ?? (record && { id: record.id, currentVersionId: record.id }),
    lastActivityAt: isRecordLatest ? record.capturedAt : lastActivityAt,
  };
}
