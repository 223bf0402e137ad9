import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { isOriginal, isStamped } from "../../utils/uploads/uploadRecords";
import { useUserServices } from "../useSession";

const useUploadQueueState = (selector) => useStore(useUserServices().uploadQueueStore, selector);

export const useUploadRecord = (id) => useUploadQueueState(({ records }) => records[id]);

/** The records for which `isIncluded(record)` is true, oldest first. */
export const useFilteredRecords = (isIncluded) =>
  useUploadQueueState(useShallow(({ records }) => Object.values(records).filter(isIncluded)));

/** The stamped originals of one project, or of all projects when `projectId` is omitted. */
export const useUploadRecords = (projectId) =>
  useFilteredRecords(
    (record) => isOriginal(record) && isStamped(record) && (!projectId || record.projectId === projectId),
  );

/** The versions that were made on this phone for one photo or in one project, oldest first. */
export const useVersionRecords = ({ photoId, projectId }) =>
  useFilteredRecords((record) => !isOriginal(record) && (record.photoId === photoId || record.projectId === projectId));

const findLastCapture = (records, projectId) =>
  records.findLast((record) => isOriginal(record) && record.projectId === projectId);

/** The record of the most recent capture in a project, stamped or not. */
export const useLastCapture = (projectId) =>
  useUploadQueueState(({ records }) => findLastCapture(Object.values(records), projectId));

/** Like useLastCapture, among the captures that are not uploaded. */
export const useLastPendingCapture = (projectId) =>
  useUploadQueueState(({ pendingPhotoCounts, pendingRecords }) =>
    pendingPhotoCounts[projectId] > 0 ? findLastCapture([...pendingRecords.values()], projectId) : undefined,
  );

/** The number of a project's photos that exist only on this phone. Without `projectId`, that of all such images. */
export const usePendingUploadCount = (projectId) =>
  useUploadQueueState(({ pendingPhotoCounts, pendingRecords }) =>
    projectId ? (pendingPhotoCounts[projectId] ?? 0) : pendingRecords.size,
  );

/** The fraction of an upload that has been sent. */
export const useUploadProgress = (id) =>
  useStore(useUserServices().uploadWorker.progressStore, (progressById) => progressById[id] ?? 0);
