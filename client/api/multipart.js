import { REQUEST_TIMEOUT_MS } from "../config/constants";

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
 * Calls `sendRequest(config)` with an axios config that aborts after REQUEST_TIMEOUT_MS without upload progress.
 * axios's own timeout limits the total time, which a slow connection would always exceed.
 */
export async function sendWithStallTimeout(sendRequest) {
  const abortController = new AbortController();
  let timer;

  function restartTimer() {
    clearTimeout(timer);
    timer = setTimeout(() => abortController.abort(), REQUEST_TIMEOUT_MS);
  }

  restartTimer();
  try {
    return await sendRequest({
      headers: { "Content-Type": "multipart/form-data" },
      timeout: 0,
      signal: abortController.signal,
      onUploadProgress: restartTimer,
    });
  } finally {
    clearTimeout(timer);
  }
}
