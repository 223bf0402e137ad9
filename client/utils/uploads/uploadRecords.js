import { getFramePath } from "../storagePaths";

export const LOCAL_RETENTION_MS = 7 * 24 * 60 * 60 * 1000;

/**
 * An image that was made on this phone. An original also has the fields of a photo (capturedAt, the sensor readings,
 * stampText, caption and tags), `projectName` and `isFullResolution`. Any other kind has `markupJson`.
 * @typedef {object} UploadRecord
 * @property {string} id
 * @property {"original" | "markup" | "edit"} kind
 * @property {string} photoId Equals `id` in an original.
 * @property {string} projectId
 * @property {number} sequenceNumber Orders records, which the phone's clock cannot be trusted to do.
 * @property {string} createdAt
 * @property {"captured" | "queued" | "uploading" | "uploaded" | "failed"} state
 * @property {string} localPath Relative to private storage, in the project in which the image was made.
 * @property {?string} sha256 Null, like the size, until the frame is stamped.
 * @property {?number} sizeBytes
 * @property {?number} width
 * @property {?number} height
 * @property {number} attemptCount The unsuccessful attempts at the current step: stamping or uploading.
 * @property {?string} errorCode The cause of the last unsuccessful attempt.
 * @property {boolean} [isErrorTransient]
 * @property {boolean} [isMoved] Whether `projectId` was changed on this phone.
 * @property {?number} uploadedAtMs
 */

export const isOriginal = (record) => record.kind === "original";
export const isPending = (record) => record.state !== "uploaded";
export const isStamped = (record) => record.sha256 !== null;
export const isAwaitingRetry = (record) => record.state === "queued" && record.attemptCount > 0;

/** The file that holds the record's pixels now. */
export const getCurrentPath = (record) => (isStamped(record) ? record.localPath : getFramePath(record.localPath));

/** The changes that return a record to the start of its current step. */
export const getRetryChanges = (record) => ({
  state: isStamped(record) ? "queued" : "captured",
  attemptCount: 0,
  errorCode: null,
  isErrorTransient: false,
});
