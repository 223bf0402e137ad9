import { CameraNotice } from "./CameraNotice";
import { LOW_SPACE_BYTES } from "../../config/constants";
import { useFilteredRecords } from "../../hooks/uploads/useUploadRecords";
import { useAdapters } from "../../hooks/useAdapters";
import { usePolledValue } from "../../hooks/usePolledValue";
import { useUserServices } from "../../hooks/useSession";
import { useToast } from "../../hooks/useToast";
import { formatBytes } from "../../utils/byteSizes";
import { formatCount } from "../../utils/text";
import { isPending } from "../../utils/uploads/uploadRecords";

function LowSpaceWarning({ freeBytes }) {
  const { uploadQueue } = useUserServices();
  const showToast = useToast();
  const copyCount = useFilteredRecords((record) => !isPending(record)).length;

  async function handleFreeSpace() {
    await uploadQueue.deleteAllUploadedCopies();
    showToast({ message: `Removed this phone’s copy of ${formatCount(copyCount, "uploaded photo")}` });
  }

  return (
    <CameraNotice
      icon="warning"
      message={`Only ${formatBytes(freeBytes)} left on this phone.`}
      action={copyCount > 0 ? { label: "Free up", onPress: handleFreeSpace } : undefined}
    />
  );
}

export function LowSpaceNotice() {
  const freeBytes = usePolledValue(useAdapters().files.getFreeBytes, { intervalMs: 5_000, initialValue: Infinity });
  return freeBytes < LOW_SPACE_BYTES && <LowSpaceWarning freeBytes={freeBytes} />;
}
