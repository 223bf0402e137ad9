import { isAwaitedReturnUrl } from "../services/driveAuthorization";

/**
 * On Android, the end of a browser session also arrives as a deep link. While the screen that opened the session waits
 * for it, the router must not navigate. Otherwise the Drives screen completes the authorization: the system may have
 * terminated the app, or reported the session as dismissed when the user switched apps to approve the sign-in.
 */
export function redirectSystemPath({ path }) {
  return isAwaitedReturnUrl(path) ? null : path;
}
