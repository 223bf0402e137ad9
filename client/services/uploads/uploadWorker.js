import { focusManager, onlineManager } from "@tanstack/react-query";
import { createStore } from "zustand";

import { createKeyedTimers } from "../../utils/scheduling";
import { getRetryDelayMs } from "../../utils/uploads/retryPolicy";
import { getRetryChanges, isOriginal } from "../../utils/uploads/uploadRecords";

const MAX_CONCURRENT_UPLOADS = 2;
const MAX_ATTEMPT_COUNT = 10;
const FILE_ERROR_CODES = ["file_unreadable", "file_damaged"];

/** Uploads the queue's records while the phone is connected, and retries failures with backoff. */
export function createUploadWorker({
  uploadQueue,
  uploadQueueStore,
  editQueueStore,
  sendRecord,
  onUploaded,
  onAttemptsExhausted,
}) {
  const { records, pendingRecords, putRecords } = uploadQueueStore.getState();
  /** The fraction that has been sent of each active upload, by id. */
  const progressStore = createStore(() => ({}));
  const abortControllersById = new Map();
  const retryTimers = createKeyedTimers(startUploads);
  let isRunning = false;

  function findNextRecord() {
    const { edits } = editQueueStore.getState();
    const pendingProjectIds = edits.filter(({ type }) => type === "createProject").map((edit) => edit.subjectId);
    // The last version to arrive becomes the current one, so the images of a photo are sent in order.
    const busyPhotoIds = new Set();

    for (const record of pendingRecords.values()) {
      const { id, photoId, projectId, state, attemptCount, errorCode } = record;
      // An "uploading" record that is not active was interrupted by a termination of the app.
      const isWaiting = (state === "queued" || state === "uploading") && !abortControllersById.has(id);
      const isBlocked = isOriginal(record)
        ? pendingProjectIds.includes(projectId)
        : pendingRecords.has(photoId) || busyPhotoIds.has(photoId);
      // A move resets attemptCount, which ends the backoff.
      const isInBackoff = attemptCount > 0 && retryTimers.hasTimer(id);
      if (isWaiting && !isBlocked && !isInBackoff) return record;
      if (!isOriginal(record) && !FILE_ERROR_CODES.includes(errorCode)) busyPhotoIds.add(photoId);
    }
    return null;
  }

  function startUploads() {
    while (isRunning && onlineManager.isOnline() && abortControllersById.size < MAX_CONCURRENT_UPLOADS) {
      const record = findNextRecord();
      if (!record) return;
      attemptUpload(record);
    }
  }

  async function attemptUpload(record) {
    const { id } = record;
    const abortController = new AbortController();
    const { signal } = abortController;
    abortControllersById.set(id, abortController);
    retryTimers.cancelTimer(id);
    putRecords([{ ...record, state: "uploading" }]);

    const onProgress = (progress) => progressStore.setState({ [id]: progress });
    const changes = await sendRecord(record, { signal, onProgress }).then(
      () => ({ state: "uploaded", errorCode: null, uploadedAtMs: Date.now() }),
      // An attempt is aborted, and does not count, when the phone disconnects or the user signs out.
      (error) => (signal.aborted ? { state: "queued" } : handleFailure(record, error)),
    );
    await saveOutcome(record, changes);
    if (isRunning && records[id]?.state === "uploaded") handleSuccess(records[id]);

    abortControllersById.delete(id);
    progressStore.setState(({ [id]: _progress, ...otherProgress }) => otherProgress, true);
    startUploads();
  }

  function handleSuccess(record) {
    // A phone that passes no data can still report a connection, so a success is also a sign that it is back.
    const isDisconnectedFailure = ({ state, errorCode }) => state === "failed" && errorCode === "network_error";
    retryRecords([...pendingRecords.values()].filter(isDisconnectedFailure));
    onUploaded(record);
  }

  function handleFailure(record, error) {
    const attemptCount = record.attemptCount + 1;
    const isErrorTransient = Boolean(error.isTransient);
    const willRetry = isErrorTransient && attemptCount < MAX_ATTEMPT_COUNT;
    if (willRetry) retryTimers.startTimer(record.id, getRetryDelayMs(attemptCount));
    else if (isErrorTransient) onAttemptsExhausted(record, error);
    return { state: willRetry ? "queued" : "failed", attemptCount, errorCode: error.code ?? null, isErrorTransient };
  }

  async function saveOutcome({ id, projectId }, changes) {
    // A record that was moved during the attempt must be sent again.
    const getChanges = (record) => (record.projectId === projectId ? changes : {});
    try {
      await uploadQueue.updateRecord(id, getChanges);
    } catch {
      // Uploads continue on a full disk. After a restart the record is sent again, which changes nothing.
      if (records[id]) putRecords([{ ...records[id], ...getChanges(records[id]) }]);
    }
  }

  /** Ends a backoff, and requeues a failed record. That change is stored with the outcome of the next attempt. */
  function retryRecords(retriedRecords) {
    retriedRecords.forEach(({ id }) => retryTimers.cancelTimer(id));
    const failedRecords = retriedRecords.filter(({ state }) => state === "failed");
    putRecords(failedRecords.map((record) => ({ ...record, ...getRetryChanges(record) })));
  }

  /** Retries the records whose last attempt met a network error or a 5xx. */
  function resumeUploads() {
    retryRecords([...pendingRecords.values()].filter((record) => record.isErrorTransient));
  }

  function abortUploads(shouldAbort = () => true) {
    abortControllersById.forEach((abortController, id) => shouldAbort(id) && abortController.abort());
  }

  function handleDeviceChange() {
    if (onlineManager.isOnline()) resumeUploads();
    else abortUploads();
  }

  function handleQueueChange() {
    abortUploads((id) => !records[id]);
    startUploads();
  }

  return {
    progressStore,
    isIdle: () => abortControllersById.size === 0,
    resumeUploads,
    retryUpload: (id) => retryRecords(records[id] ? [records[id]] : []),
    retryAllUploads: () => retryRecords([...pendingRecords.values()]),

    /** Returns a stop function. */
    start() {
      isRunning = true;
      const unsubscribeFunctions = [
        uploadQueueStore.subscribe(handleQueueChange),
        editQueueStore.subscribe(startUploads),
        onlineManager.subscribe(handleDeviceChange),
        focusManager.subscribe((isForeground) => isForeground && handleDeviceChange()),
      ];
      handleDeviceChange();
      return () => {
        isRunning = false;
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
        retryTimers.cancelAllTimers();
        abortUploads();
      };
    },
  };
}
