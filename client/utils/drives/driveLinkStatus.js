/** @import { DriveLinkResponse } from "../../api/schema" */
import { formatTimestamp } from "../dates";
import { DRIVE_ERROR_MESSAGES } from "./driveMessages";
import { formatCount, formatNumber } from "../text";

// The server keeps retrying after these errors, and other files may still arrive.
const DELAY_MESSAGES = {
  drive_unavailable: "The drive isn’t answering. We’ll keep trying, and no photo will be skipped.",
  drive_request_failed: "Some photos couldn’t be copied. We’ll keep trying them; the rest sync as usual.",
};

/** Whether sync is switched on and cannot continue until someone acts. */
export const isLinkPaused = (link) => link.enabled && link.lastError !== null && !(link.lastError in DELAY_MESSAGES);

export const isLinkSyncing = (link) => link.enabled && link.pendingCount > 0 && !isLinkPaused(link);

/** The props of the link's status Badge. */
export function getLinkBadge(link) {
  if (!link.enabled) return { label: "Off", icon: "pause", tone: "neutral" };
  if (isLinkPaused(link)) return { label: "Paused", icon: "alert-circle", tone: "danger" };
  if (link.pendingCount === 0) return { label: "Up to date", icon: "checkmark-circle", tone: "success" };
  return link.lastError
    ? { label: "Delayed", icon: "time", tone: "warning" }
    : { label: "Syncing", icon: "sync", tone: "warning" };
}

/** "120 of 123 files" while some are pending, then "123 files copied". */
export const formatLinkCounts = ({ pendingCount, syncedCount }) =>
  pendingCount > 0
    ? `${formatNumber(syncedCount)} of ${formatCount(syncedCount + pendingCount, "file")}`
    : `${formatCount(syncedCount, "file")} copied`;

export const formatLastSync = ({ lastSyncAt }) =>
  lastSyncAt ? `Last sync ${formatTimestamp(lastSyncAt)}` : "Not synced yet";

/**
 * Returns null, or the text for the link's error and the viewer's remedies: "reconnect", "retry" and "chooseFolder".
 * @param {DriveLinkResponse} link
 */
export function getLinkProblem({ enabled, lastError, isOwnDrive, userName }) {
  if (!enabled || !lastError) return null;
  switch (lastError) {
    case "drive_reconnect_required":
      return {
        message: `Snapline lost access to this drive. New photos are safe in Snapline and will be copied once ${isOwnDrive ? "you reconnect" : `${userName} taps Reconnect drive`}.`,
        remedies: isOwnDrive ? ["reconnect"] : [],
      };
    case "drive_permission_lost":
      return {
        message: `${userName} linked this drive and no longer manages this project. Remove it and add a drive of your own.`,
        remedies: [],
      };
    case "drive_folder_missing":
    case "drive_folder_forbidden":
      return { message: DRIVE_ERROR_MESSAGES[lastError], remedies: isOwnDrive ? ["chooseFolder", "retry"] : ["retry"] };
    case "drive_unavailable":
      return { message: DELAY_MESSAGES[lastError], remedies: [] };
    case "drive_request_failed":
      return { message: DELAY_MESSAGES[lastError], remedies: ["retry"] };
    case "drive_full":
      return { message: DRIVE_ERROR_MESSAGES[lastError], remedies: ["retry"] };
    default:
      return { message: DRIVE_ERROR_MESSAGES[lastError], remedies: [] };
  }
}
