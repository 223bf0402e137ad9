import { focusManager, onlineManager } from "@tanstack/react-query";

import { ApiError } from "../api/ApiError";
import { uploadPhoto } from "../api/photos";

const MAX_CONCURRENT_UPLOADS = 2;
const MAX_ATTEMPT_COUNT = 10;
const RETRY_DELAYS_MS = [5_000, 30_000, 120_000, 600_000];
const UPLOAD_FIELD_NAMES = [
  "id",
  "projectId",
  "sha256",
  "capturedAt",
  "lat",
  "lng",
  "accuracyM",
  "headingDeg",
  "altitudeM",
  "stampText",
  "caption",
  "tags",
];

const getRetryDelayMs = (attemptCount) => RETRY_DELAYS_MS[Math.min(attemptCount, RETRY_DELAYS_MS.length) - 1];

/** Uploads the queue's records while the phone is connected, and retries failures with backoff. */
export function createUploadWorker({ http, files, uploadQueueStore, onUploaded }) {
  const { updateRecord } = uploadQueueStore.getState();
  const activeIds = new Set();
  let isRunning = false;
  let retryTimer;

  function processQueue() {
    clearTimeout(retryTimer);
    if (!isRunning || !onlineManager.isOnline()) return;

    // An "uploading" record that is not active was interrupted when the app was terminated.
    const pendingRecords = Object.values(uploadQueueStore.getState().records)
      .filter(({ id, state }) => (state === "queued" || state === "uploading") && !activeIds.has(id))
      .sort((a, b) => a.nextAttemptAtMs - b.nextAttemptAtMs);

    for (const record of pendingRecords.slice(0, MAX_CONCURRENT_UPLOADS - activeIds.size)) {
      const delayMs = record.nextAttemptAtMs - Date.now();
      if (delayMs > 0) {
        retryTimer = setTimeout(processQueue, delayMs);
        return;
      }
      attemptUpload(record);
    }
  }

  async function attemptUpload(record) {
    activeIds.add(record.id);
    try {
      await updateRecord(record.id, { state: "uploading" });
      const photo = await sendRecord(record);
      await updateRecord(record.id, { state: "uploaded", errorCode: null, uploadedAtMs: Date.now() });
      onUploaded(photo);
    } catch (error) {
      await updateRecord(record.id, getFailureChanges(record, error));
    } finally {
      activeIds.delete(record.id);
    }
    processQueue();
  }

  async function sendRecord(record) {
    const fields = Object.fromEntries(UPLOAD_FIELD_NAMES.map((name) => [name, record[name]]));
    const photo = await uploadPhoto(http, fields, files.getUploadPart(record.localPath));
    if (photo.sha256 !== record.sha256) {
      const detail = `sha256 mismatch: expected=${record.sha256}, actual=${photo.sha256}`;
      throw new ApiError({ code: "unexpected_response", detail });
    }
    return photo;
  }

  function getFailureChanges(record, error) {
    // An attempt counts only when the phone was connected and the user was signed in.
    if (!isRunning || !onlineManager.isOnline()) return { state: "queued" };
    const attemptCount = record.attemptCount + 1;
    return {
      state: error.isTransient && attemptCount < MAX_ATTEMPT_COUNT ? "queued" : "failed",
      attemptCount,
      nextAttemptAtMs: Date.now() + getRetryDelayMs(attemptCount),
      errorCode: error.code ?? null,
    };
  }

  return {
    retryUpload: (id) => updateRecord(id, { state: "queued", attemptCount: 0, nextAttemptAtMs: 0 }),

    /** Returns a stop function. */
    start() {
      isRunning = true;
      const unsubscribeFunctions = [uploadQueueStore, onlineManager, focusManager].map((source) =>
        source.subscribe(processQueue),
      );
      processQueue();
      return () => {
        isRunning = false;
        clearTimeout(retryTimer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
