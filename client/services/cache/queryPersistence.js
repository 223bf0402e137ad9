import { createKeyedTimers, createSerialRunner } from "../../utils/scheduling";

const SAVE_DELAY_MS = 1_000;
const MAX_PAGE_COUNT = 2;
// For each first key segment, so that opening many photos does not displace the galleries.
const MAX_QUERY_COUNT = 80;
const UNPERSISTED_KEY_SEGMENTS = ["search", "map"];

function isPersisted({ queryKey, meta, state }) {
  const hasUnpersistedSegment = UNPERSISTED_KEY_SEGMENTS.some((segment) => queryKey.includes(segment));
  return (
    state.data !== undefined && state.error?.status !== 404 && meta?.isPersisted !== false && !hasUnpersistedSegment
  );
}

function truncatePages(data) {
  if (!data?.pageParams) return data;
  return { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) };
}

/** The most recently updated queries, newest first, as `{ queryKey, data, updatedAt }`. */
function listEntries(queryClient) {
  const countsBySegment = {};
  return queryClient
    .getQueryCache()
    .findAll({ predicate: isPersisted })
    .sort((a, b) => b.state.dataUpdatedAt - a.state.dataUpdatedAt)
    .filter(({ queryKey: [segment] }) => {
      countsBySegment[segment] = (countsBySegment[segment] ?? 0) + 1;
      return countsBySegment[segment] <= MAX_QUERY_COUNT;
    })
    .map(({ queryKey, state }) => ({ queryKey, data: truncatePages(state.data), updatedAt: state.dataUpdatedAt }));
}

/** Keeps the query cache in the file at `path`, where it cannot fill the key-value storage that the queues use. */
export function createQueryPersistence({ files, path, queryClient, onSaved }) {
  const runSerially = createSerialRunner();
  const saveTimers = createKeyedTimers(saveQueries);
  let isRunning = false;

  function saveQueries() {
    return runSerially(async () => {
      if (!isRunning) return;
      const entries = listEntries(queryClient);
      // On a full disk, the previous file stays.
      await files.writeFile(path, JSON.stringify(entries)).catch(() => {});
      onSaved(entries);
    });
  }

  return {
    saveQueries,

    async restoreQueries() {
      // A missing or damaged file is an empty cache.
      const entries = await files
        .readText(path)
        .then(JSON.parse)
        .catch(() => []);
      for (const { queryKey, data, updatedAt } of entries) queryClient.setQueryData(queryKey, data, { updatedAt });
      await queryClient.invalidateQueries({ refetchType: "none" });
    },

    /** Returns a stop function. */
    start() {
      isRunning = true;
      const unsubscribe = queryClient.getQueryCache().subscribe(({ type, action }) => {
        const hasDataChanged = type === "removed" || action?.type === "success" || action?.type === "error";
        if (hasDataChanged) saveTimers.startTimer(path, SAVE_DELAY_MS);
      });
      return () => {
        isRunning = false;
        unsubscribe();
        saveTimers.cancelAllTimers();
      };
    },
  };
}
