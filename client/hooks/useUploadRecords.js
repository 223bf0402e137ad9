import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { useUserServices } from "./useSession";

function selectRecords({ records }, projectId) {
  return Object.values(records).filter((record) => !projectId || record.projectId === projectId);
}

export const useUploadRecord = (id) => useStore(useUserServices().uploadQueueStore, ({ records }) => records[id]);

/** The records of one project, or of all projects when `projectId` is omitted. */
export function useUploadRecords(projectId) {
  return useStore(
    useUserServices().uploadQueueStore,
    useShallow((state) => selectRecords(state, projectId)),
  );
}

/** The number of photos that exist only on this phone. */
export function usePendingUploadCount(projectId) {
  return useStore(
    useUserServices().uploadQueueStore,
    (state) => selectRecords(state, projectId).filter((record) => record.state !== "uploaded").length,
  );
}
