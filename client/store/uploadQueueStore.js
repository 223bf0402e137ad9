import { createStore } from "zustand";

import { isOriginal, isPending } from "../utils/uploads/uploadRecords";

/**
 * One user's upload records in memory; services/uploads/uploadQueue.js keeps them in storage.
 *
 * The three collections are mutated in place, so that a change costs the same in a queue of any length, and `revision`
 * notifies subscribers. Select a record or a derived value, never a collection. Records themselves are immutable.
 */
export function createUploadQueueStore() {
  /** @type {Record<string, import("../utils/uploads/uploadRecords").UploadRecord>} */
  const records = {};
  /** The records that are not uploaded, by id, oldest first. */
  const pendingRecords = new Map();
  /** The number of originals that are not uploaded, by project id. */
  const pendingPhotoCounts = {};

  function adjustPhotoCount(record, delta) {
    if (!record || !isOriginal(record) || !isPending(record)) return;
    pendingPhotoCounts[record.projectId] = (pendingPhotoCounts[record.projectId] ?? 0) + delta;
  }

  function putRecord(record) {
    adjustPhotoCount(records[record.id], -1);
    adjustPhotoCount(record, 1);
    records[record.id] = record;
    if (isPending(record)) pendingRecords.set(record.id, record);
    else pendingRecords.delete(record.id);
  }

  return createStore((set) => {
    const notifySubscribers = () => set(({ revision }) => ({ revision: revision + 1 }));
    return {
      records,
      pendingRecords,
      pendingPhotoCounts,
      revision: 0,

      putRecords(changedRecords) {
        changedRecords.forEach(putRecord);
        notifySubscribers();
      },

      removeRecord(id) {
        adjustPhotoCount(records[id], -1);
        delete records[id];
        pendingRecords.delete(id);
        notifySubscribers();
      },
    };
  });
}
