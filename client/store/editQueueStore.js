import { createStore } from "zustand";

import { getUserDirectory } from "../utils/storagePaths";

/**
 * A change that the server has not accepted yet.
 * @typedef {object} Edit
 * @property {number} id Increases with each edit.
 * @property {"createProject" | "updateProject" | "updatePhoto" | "deletePhoto"} type
 * @property {string} subjectId The id of the project or the photo.
 * @property {object} [fields] The request body.
 * @property {number} createdAtMs
 * @property {?string} errorCode The ApiError code with which the server refused the edit.
 */

/** One user's edits, oldest first. A change becomes visible only after it is stored. */
export function createEditQueueStore({ keyValueStorage, userId }) {
  const keyPrefix = `${getUserDirectory(userId)}/edits/`;
  let lastId = 0;

  return createStore((set) => ({
    /** @type {Edit[]} */
    edits: [],

    async loadEdits() {
      const edits = (await keyValueStorage.listValues(keyPrefix)).sort((a, b) => a.id - b.id);
      lastId = edits.at(-1)?.id ?? 0;
      set({ edits });
    },

    async addEdit({ type, subjectId, fields }) {
      const edit = { id: ++lastId, type, subjectId, fields, createdAtMs: Date.now(), errorCode: null };
      await keyValueStorage.setValue(keyPrefix + edit.id, edit);
      set(({ edits }) => ({ edits: [...edits, edit] }));
      return edit;
    },

    /** A refusal is not stored, so each launch sends the edit again. */
    setErrorCode(id, errorCode) {
      set(({ edits }) => ({ edits: edits.map((edit) => (edit.id === id ? { ...edit, errorCode } : edit)) }));
    },

    async deleteEdit(id) {
      await keyValueStorage.deleteValue(keyPrefix + id);
      set(({ edits }) => ({ edits: edits.filter((edit) => edit.id !== id) }));
    },
  }));
}
