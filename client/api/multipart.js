import { runWithStallTimeout } from "./stallTimeout";

// Upload progress counts the bytes that were handed to the operating system, which buffers up to this many.
const MAX_SOCKET_BUFFER_BYTES = 4_000_000;
// 100 kbit/s.
const SLOWEST_BYTES_PER_MS = 12.5;

/** Omits null and undefined values, and repeats the field for each element of an array. */
export function buildFormData(fields, filePart) {
  const formData = new FormData();
  for (const [name, value] of Object.entries(fields)) {
    for (const element of [value ?? []].flat()) formData.append(name, String(element));
  }
  formData.append("file", filePart);
  return formData;
}

/**
 * Calls `sendRequest(config)` with an axios config that aborts when the upload stalls. No progress is reported while
 * the socket buffer drains, so the timeout is extended by the time that this takes on the slowest connection.
 * `onProgress` receives a fraction from 0 to 1.
 */
export function sendWithStallTimeout(sendRequest, { signal: callerSignal, onProgress } = {}) {
  const runUpload = ({ signal, restartTimeout }) =>
    sendRequest({
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal,
      onUploadProgress({ loaded, progress = 0 }) {
        restartTimeout(Math.min(loaded, MAX_SOCKET_BUFFER_BYTES) / SLOWEST_BYTES_PER_MS);
        onProgress?.(progress);
      },
    });
  return runWithStallTimeout(runUpload, callerSignal);
}
