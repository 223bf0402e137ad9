import { ApiError } from "../api/ApiError";
import { runWithStallTimeout } from "../api/stallTimeout";

const ERROR_CODES_BY_STATUS = { 403: "role_forbidden", 404: "file_not_found" };

function toApiError({ status, message }) {
  const code = status ? (ERROR_CODES_BY_STATUS[status] ?? "download_failed") : "network_error";
  return new ApiError({ status, code, detail: message });
}

/** Returns a function that streams a URL of the API to a private `path`, as the user. It rejects with ApiError. */
export function createFileDownloader({ files, tokenManager }) {
  return async function downloadFile({ url, path, onProgress, signal: callerSignal, isRetry = false }) {
    const accessToken = await tokenManager.getAccessToken();
    const runDownload = ({ signal, restartTimeout }) =>
      files.downloadFile(url, path, {
        headers: { Authorization: `Bearer ${accessToken}` },
        signal,
        onProgress({ loaded, total }) {
          restartTimeout();
          if (total > 0) onProgress?.(loaded / total);
        },
      });

    try {
      await runWithStallTimeout(runDownload, callerSignal);
    } catch (error) {
      if (error.status !== 401 || isRetry) throw toApiError(error);
      tokenManager.expireAccessToken(accessToken);
      await downloadFile({ url, path, onProgress, signal: callerSignal, isRetry: true });
    }
  };
}
