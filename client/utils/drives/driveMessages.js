export const DRIVES_OFFLINE_MESSAGE = "You’re offline. Drives need a connection.";

export const DRIVE_ERROR_MESSAGES = {
  drive_access_denied:
    "Snapline wasn’t given access. Try again and choose Allow. A work account may need your IT admin’s approval.",
  drive_account_mismatch: "That’s a different account. Sign in with the one shown here, or add it as a new drive.",
  invalid_drive_state: "That sign-in took too long or was already used. Try again.",
  drive_not_found: "This drive is no longer connected.",
  drive_link_not_found: "Someone removed this drive from the project.",
  drive_export_not_found: "The report was deleted, or the drive was disconnected.",
  drive_reconnect_required: "Snapline no longer has access to this drive. Reconnect it to carry on.",
  drive_not_configured: "This drive isn’t set up correctly on Snapline’s side. Contact Snapline support.",
  drive_unavailable: "The drive isn’t answering right now. Try again in a moment.",
  drive_full: "The drive is full. Free up space or add storage, then try again.",
  drive_folder_missing: "The folder was deleted or is no longer shared. Restore it, or choose another.",
  drive_folder_forbidden: "This account isn’t allowed to use the folder. Ask for access, or choose another.",
  drive_name_conflict: "A file here already has that name. Choose another.",
  drive_request_failed: "The drive didn’t accept that. Try again, or choose another folder.",
  drive_file_too_large: "This report is over 150 MB, too large to export. Split it into two reports.",
  invalid_folder_name: "Use at least one letter or number in the name.",
};

/** While a drive is being connected, these codes concern the sign-in rather than a grant or a folder. */
export const CONNECTION_ERROR_MESSAGES = {
  drive_reconnect_required: DRIVE_ERROR_MESSAGES.invalid_drive_state,
  drive_folder_forbidden: DRIVE_ERROR_MESSAGES.drive_access_denied,
  drive_request_failed: "The drive didn’t accept the sign-in. Try again.",
};
