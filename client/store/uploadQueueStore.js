import { createStore } from "zustand";

/**
 * A photo that was taken on this phone. It also has the sensor fields of a photo: lat, lng, accuracyM, headingDeg and
 * altitudeM.
 * @typedef {object} UploadRecord
 * @property {string} id
 * @property {string} projectId
 * @property {"queued" | "uploading" | "uploaded" | "failed"} state
 * @property {string} capturedAt
 * @property {string} stampText
 * @property {?string} caption
 * @property {string[]} tags
 * @property {string} localPath Relative to the private storage directory.
 * @property {string} sha256
 * @property {number} sizeBytes
 * @property {number} width
 * @property {number} height
 * @property {number} attemptCount The number of failed upload attempts.
 * @property {number} nextAttemptAtMs
 * @property {?string} errorCode The ApiError code of the last failed attempt.
 * @property {?number} uploadedAtMs
 */

/** One user's upload records by id. Each has its own storage key, so a write does not grow with the queue. */
export function createUploadQueueStore({ keyValueStorage, userId }) {
  const keyPrefix = `users/${userId}/uploads/`;

  return createStore((set, get) => ({
    records: {},

    async loadRecords() {
      const records = await keyValueStorage.listValues(keyPrefix);
      set({ records: Object.fromEntries(records.map((record) => [record.id, record])) });
    },

    /** The record becomes visible only after it is stored. */
    async saveRecord(record) {
      await keyValueStorage.setValue(keyPrefix + record.id, record);
      set(({ records }) => ({ records: { ...records, [record.id]: record } }));
    },

    updateRecord: (id, changes) => get().saveRecord({ ...get().records[id], ...changes }),
  }));
}
