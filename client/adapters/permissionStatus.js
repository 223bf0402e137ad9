/**
 * "denied" can be requested again; "blocked" can only be changed in the system settings.
 * @typedef {"undetermined" | "granted" | "denied" | "blocked"} PermissionStatus
 */

/**
 * @param {import("expo").PermissionResponse} response
 * @returns {PermissionStatus}
 */
export function toPermissionStatus({ status, canAskAgain }) {
  return status === "denied" && !canAskAgain ? "blocked" : status;
}
