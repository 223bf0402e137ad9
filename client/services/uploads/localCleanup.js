import { focusManager } from "@tanstack/react-query";

/** Deletes expired copies of uploaded images at launch and on each return to the app. Returns a stop function. */
export function startLocalCleanup(uploadQueue) {
  uploadQueue.deleteExpiredCopies();
  return focusManager.subscribe((isForeground) => isForeground && uploadQueue.deleteExpiredCopies());
}
