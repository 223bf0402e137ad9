import { focusManager, matchQuery, onlineManager } from "@tanstack/react-query";

import { getEntitlements } from "../../api/plans";
import { PROJECT_LIST_KEY } from "../../api/queryKeys";
import { isStorageLimit } from "../../utils/plans/planLimits";

// An owner can free storage in a project whose live events this user does not receive.
const POLL_INTERVAL_MS = 60_000;

/** Queues the uploads that a storage limit blocked again, once they fit. Until then it sends no file. */
export function createQuotaWatcher({ http, queryClient, uploadQueueStore, uploadWorker }) {
  const listBlockedRecords = () =>
    [...uploadQueueStore.getState().pendingRecords.values()].filter(
      ({ state, errorCode }) => state === "failed" && isStorageLimit(errorCode),
    );

  async function resumeProjectUploads(projectId) {
    let remainingBytes = (await getEntitlements(http, projectId)).remainingStorageBytes ?? Infinity;
    for (const record of listBlockedRecords()) {
      if (record.projectId !== projectId || record.sizeBytes > remainingBytes) continue;
      remainingBytes -= record.sizeBytes;
      uploadWorker.retryUpload(record.id);
    }
  }

  /** A failed check is repeated by the next one. */
  async function resumeUploads() {
    if (!onlineManager.isOnline()) return;
    const projectIds = new Set(listBlockedRecords().map((record) => record.projectId));
    await Promise.allSettled([...projectIds].map(resumeProjectUploads));
  }

  // A change of plan and a deletion of photos both invalidate the project list.
  function handleCacheEvent({ action, query }) {
    if (action?.type === "invalidate" && matchQuery({ queryKey: PROJECT_LIST_KEY }, query)) resumeUploads();
  }

  return {
    resumeUploads,

    /** Returns a stop function. */
    start() {
      const timer = setInterval(resumeUploads, POLL_INTERVAL_MS);
      const unsubscribeFunctions = [
        onlineManager.subscribe(resumeUploads),
        focusManager.subscribe(resumeUploads),
        queryClient.getQueryCache().subscribe(handleCacheEvent),
      ];
      resumeUploads();
      return () => {
        clearInterval(timer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
