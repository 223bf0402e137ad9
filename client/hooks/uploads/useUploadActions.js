import { useMutation } from "@tanstack/react-query";

import { getLocalDate, getLocalTime } from "../../utils/dates";
import { getUploadName } from "../../utils/uploads/uploadListItems";
import { getCurrentPath, isOriginal } from "../../utils/uploads/uploadRecords";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

/** A mutation that opens the share sheet with the file of a record. */
export function useShareUpload() {
  const { files, sharing } = useAdapters();
  const { temporaryFiles } = useUserServices();
  return useMutation({
    async mutationFn(record) {
      const time = getLocalTime(record.createdAt).replace(":", "");
      const fileName = `${getLocalDate(record.createdAt)} ${time} ${getUploadName(record)}.jpg`;
      const path = await temporaryFiles.copy(getCurrentPath(record), fileName);
      await sharing.shareFile(files.getUri(path), { mimeType: "image/jpeg" });
    },
  });
}

/** A mutation that deletes a pending record from the phone. */
export function useDiscardUpload() {
  const { uploadQueue } = useUserServices();
  return useMutation({
    mutationFn: (record) =>
      isOriginal(record) ? uploadQueue.discardPhoto(record.id) : uploadQueue.discardVersion(record.id),
  });
}

/** Returns a function that retries one record, or everything. A record may be waiting for its project's edit. */
export function useRetryUploads() {
  const { editQueue, uploadWorker } = useUserServices();
  return (record) => {
    editQueue.retryAllEdits();
    if (record) uploadWorker.retryUpload(record.id);
    else uploadWorker.retryAllUploads();
  };
}
