import { usePendingUploadCount } from "./useUploadRecords";
import { formatCount } from "../../utils/text";

/** A paragraph to append to the question before the user gives up a project. It is empty when nothing is pending. */
export function usePendingUploadNote(projectId) {
  const pendingCount = usePendingUploadCount(projectId);
  if (pendingCount === 0) return "";
  return `\n\nThis phone still has ${formatCount(pendingCount, "photo")} to upload. Anything not uploaded stays under Uploads, where you can move or share it.`;
}
