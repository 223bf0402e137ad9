import { focusManager, onlineManager } from "@tanstack/react-query";

import { createEditSender } from "./editSender";
import { getPhotoKey } from "../../api/queryKeys";
import { createKeyedTimers } from "../../utils/scheduling";
import { getRetryDelayMs } from "../../utils/uploads/retryPolicy";
import { findCachedPhoto, updateCachedPhoto } from "../cache/queryCache";

// On a weak connection, a form closes after this long and its edit is sent in the background.
const RESPONSE_WAIT_MS = 5_000;

/**
 * Stores each change to a project or a photo, then sends them one at a time, in order for each subject.
 * A submit function rejects, and forgets the edit, when the server refuses it while the user is waiting.
 */
export function createEditQueue({ http, queryClient, editQueueStore, uploadQueue, uploadQueueStore }) {
  const { addEdit, deleteEdit, setErrorCode } = editQueueStore.getState();
  const { pendingRecords } = uploadQueueStore.getState();
  const sendEdit = createEditSender({ http, queryClient });
  const retryTimers = createKeyedTimers(sendEdits);
  const attemptCountsById = new Map();
  const outcomeListenersById = new Map();
  let isRunning = false;
  let isSending = false;

  const listEdits = () => editQueueStore.getState().edits;
  const canSendNow = ({ subjectId }) => isRunning && onlineManager.isOnline() && !pendingRecords.has(subjectId);

  function findNextEdit() {
    const busySubjectIds = new Set();
    return listEdits().find((edit) => {
      if (busySubjectIds.has(edit.subjectId)) return false;
      busySubjectIds.add(edit.subjectId);
      return canSendNow(edit) && !edit.errorCode && !retryTimers.hasTimer(edit.id);
    });
  }

  async function attemptEdit(edit) {
    try {
      await sendEdit(edit);
      await deleteEdit(edit.id);
      return null;
    } catch (error) {
      // An error without a status came from the connection or from the phone's storage.
      if (error.status && !error.isTransient) return error;
      attemptCountsById.set(edit.id, (attemptCountsById.get(edit.id) ?? 0) + 1);
      if (isRunning) retryTimers.startTimer(edit.id, getRetryDelayMs(attemptCountsById.get(edit.id)));
      return null;
    }
  }

  async function sendEdits() {
    if (isSending) return;
    isSending = true;
    for (let edit = findNextEdit(); edit; edit = findNextEdit()) {
      const refusal = await attemptEdit(edit);
      if (refusal) setErrorCode(edit.id, refusal.code);
      outcomeListenersById.get(edit.id)?.(refusal);
    }
    isSending = false;
  }

  function waitForRefusal(id) {
    let timer;
    return new Promise((resolve) => {
      timer = setTimeout(resolve, RESPONSE_WAIT_MS);
      outcomeListenersById.set(id, resolve);
    }).finally(() => {
      clearTimeout(timer);
      outcomeListenersById.delete(id);
    });
  }

  function retryEdits(edits = listEdits()) {
    edits.forEach(({ id }) => retryTimers.cancelTimer(id));
    edits.filter(({ errorCode }) => errorCode).forEach(({ id }) => setErrorCode(id, null));
    sendEdits();
  }

  const listSubjectEdits = (subjectId) => listEdits().filter((edit) => edit.subjectId === subjectId);

  async function submitEdit(type, subjectId, fields) {
    retryEdits(listSubjectEdits(subjectId));
    const edit = await addEdit({ type, subjectId, fields });
    const refusal = canSendNow(edit) && (await waitForRefusal(edit.id));
    if (!refusal) return;
    await deleteEdit(edit.id);
    throw refusal;
  }

  return {
    retryAllEdits: () => retryEdits(),
    isIdle: () => !isSending,

    submitNewProject: (fields) => submitEdit("createProject", fields.id, fields),
    submitProjectEdit: (projectId, changes) => submitEdit("updateProject", projectId, changes),

    /** `changes` has a caption, tags or both. */
    async submitPhotoEdit(photoId, changes) {
      const fields = "caption" in changes ? { ...changes, caption: changes.caption?.trim() || null } : changes;
      await submitEdit("updatePhoto", photoId, fields);
      await uploadQueue.updateRecord(photoId, () => fields);
      const cachedPhoto = queryClient.getQueryData(getPhotoKey(photoId)) ?? findCachedPhoto(queryClient, photoId);
      if (cachedPhoto && listSubjectEdits(photoId).length > 0)
        updateCachedPhoto(queryClient, { ...cachedPhoto, ...fields });
    },

    /** Discarding a new project also discards the later edits to it. */
    async discardEdit(edit) {
      const discardedEdits = edit.type === "createProject" ? listSubjectEdits(edit.subjectId).reverse() : [edit];
      for (const { id } of discardedEdits) await deleteEdit(id);
    },

    /** Returns a stop function. */
    start() {
      isRunning = true;
      const unsubscribeFunctions = [
        editQueueStore.subscribe(sendEdits),
        uploadQueueStore.subscribe(sendEdits),
        onlineManager.subscribe((isOnline) => isOnline && retryEdits()),
        focusManager.subscribe((isForeground) => isForeground && onlineManager.isOnline() && retryEdits()),
      ];
      sendEdits();
      return () => {
        isRunning = false;
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        retryTimers.cancelAllTimers();
        outcomeListenersById.forEach((resolve) => resolve(null));
      };
    },
  };
}
