import { ApiError } from "../api/ApiError";
import { connectDrive, startDriveAuthorization } from "../api/drives";
import { DRIVE_RETURN_URL } from "../config/drives";

let isBrowserSessionOpen = false;

/** Whether a call of authorizeDrive is about to receive `url` from its browser session. */
export const isAwaitedReturnUrl = (url) => isBrowserSessionOpen && url.startsWith(DRIVE_RETURN_URL);

async function openBrowserSession(authBrowser, authorizationUrl) {
  isBrowserSessionOpen = true;
  try {
    return await authBrowser.openSession(authorizationUrl, DRIVE_RETURN_URL);
  } finally {
    isBrowserSessionOpen = false;
  }
}

/** Resolves to the connected drive, or to null when the user closes the browser. `driveId` is a drive to reconnect. */
export async function authorizeDrive({ http, authBrowser }, { provider, driveId }) {
  const authorizationUrl = await startDriveAuthorization(http, { provider, driveId });
  const resultUrl = await openBrowserSession(authBrowser, authorizationUrl);
  return resultUrl && completeDriveAuthorization(http, Object.fromEntries(new URL(resultUrl).searchParams));
}

/** Takes the parameters of the provider's callback. */
export async function completeDriveAuthorization(http, { state, code, error }) {
  if (!code) throw new ApiError({ code: "drive_access_denied", detail: `authorization failed: error=${error}` });
  return connectDrive(http, { state, code });
}
