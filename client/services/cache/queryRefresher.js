import { hashKey, partialMatchKey } from "@tanstack/react-query";

import { getPhotoKey, getProjectKey, PROJECT_LIST_KEY } from "../../api/queryKeys";
import { listDependencyKeys } from "../photos/galleryQueries";

const MIN_BATCH_INTERVAL_MS = 2000;
const ALL_QUERIES_KEY = [];

/**
 * Invalidates queries in batches, one at a time. Invalidating on every event would restart the running request each
 * time, so on a slow connection nothing would load while a crew uploads.
 */
export function createQueryRefresher(queryClient) {
  const pendingKeys = new Map();
  let isBatchActive = false;
  let isStopped = false;
  let timer = null;

  async function runBatch() {
    const keys = [...pendingKeys.values()];
    pendingKeys.clear();
    isBatchActive = keys.length > 0;
    if (!isBatchActive) return;

    const isChangedKey = (queryKey) => keys.some((key) => partialMatchKey(queryKey, key));
    const predicate = (query) => listDependencyKeys(query).some(isChangedKey);
    // This waits for the running requests. They may have read their data before the change, so they are repeated too.
    await queryClient.refetchQueries({ predicate, fetchStatus: "fetching" }, { cancelRefetch: false });
    await queryClient.invalidateQueries({ predicate });
    if (!isStopped) timer = setTimeout(runBatch, MIN_BATCH_INTERVAL_MS);
  }

  /** Each of `queryKeys` matches the queries whose key starts with it. */
  function scheduleRefresh(queryKeys) {
    queryKeys.forEach((key) => pendingKeys.set(hashKey(key), key));
    if (!isBatchActive) runBatch();
  }

  return {
    refreshAll: () => scheduleRefresh([ALL_QUERIES_KEY]),

    refreshProject(projectId, photoIds = []) {
      scheduleRefresh([PROJECT_LIST_KEY, getProjectKey(projectId), ...photoIds.map((id) => getPhotoKey(id))]);
    },

    stop() {
      isStopped = true;
      clearTimeout(timer);
    },
  };
}
