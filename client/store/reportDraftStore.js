import { createStore } from "zustand";

import { getUserDirectory } from "../utils/storagePaths";

/**
 * A report that is being written on this phone.
 * @typedef {object} ReportDraft
 * @property {string} id Also the id of the report that the draft creates or changes.
 * @property {string} projectId
 * @property {boolean} isEdit Whether the draft changes a report that exists.
 * @property {string} title
 * @property {"letter" | "a4"} pageSize
 * @property {{ key: string, photoId: string, versionId: string, title: string, description: string }[]} items
 * @property {{ date: string, photoIds: string[] }} [day] For a day's report: its date, and that day's known photos.
 * @property {?string} updatedAt Null until the first change. Until then the draft is neither stored nor listed.
 */

/** One user's drafts by id. Each is a file, because a few long drafts would fill the key-value storage on Android. */
export function createReportDraftStore({ files, userId }) {
  const directory = `${getUserDirectory(userId)}/report-drafts`;
  let lastWrite = Promise.resolve();

  return createStore((set, get) => {
    /** Makes the draft's file match the state. Writes run in order, and the result never rejects. */
    function persistDraft(id) {
      const path = `${directory}/${id}.json`;
      lastWrite = lastWrite
        .then(() =>
          get().drafts[id] ? files.writeFile(path, JSON.stringify(get().drafts[id])) : files.deleteFile(path),
        )
        .then(
          () => set({ hasSaveError: false }),
          () => set({ hasSaveError: true }),
        );
      return lastWrite;
    }

    const setDraft = (draft) => set(({ drafts }) => ({ drafts: { ...drafts, [draft.id]: draft } }));

    return {
      drafts: {},
      hasSaveError: false,

      /** An unreadable file does not keep the other drafts, or the app, from loading. */
      async loadDrafts() {
        const paths = (await files.listFiles(directory)).filter((path) => path.endsWith(".json"));
        await Promise.allSettled(paths.map(async (path) => setDraft(JSON.parse(await files.readText(path)))));
      },

      addDraft: (draft) => setDraft({ ...draft, updatedAt: null }),

      /** `getChanges` receives the draft. Does nothing when the draft has been deleted. */
      updateDraft(id, getChanges) {
        const draft = get().drafts[id];
        if (draft) setDraft({ ...draft, ...getChanges(draft), updatedAt: new Date().toISOString() });
        return persistDraft(id);
      },

      deleteDraft(id) {
        const { [id]: _deletedDraft, ...drafts } = get().drafts;
        set({ drafts });
        return persistDraft(id);
      },
    };
  });
}
