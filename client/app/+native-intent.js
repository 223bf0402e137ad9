import { DRIVE_RETURN_URL } from "../config/drives";

/**
 * On Android, the end of a browser session also arrives as a deep link. The screen that opened the session handles it,
 * so the router must not navigate, unless the system terminated the app meanwhile.
 */
export function redirectSystemPath({ path, initial }) {
  return !initial && path.startsWith(`${DRIVE_RETURN_URL}?`) ? null : path;
}
