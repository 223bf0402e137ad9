import { DRIVE_ERROR_MESSAGES } from "./drives/driveMessages";
import { PLAN_LIMIT_MESSAGES } from "./plans/planLimits";

const CONNECTION_MESSAGE = "We couldn’t reach Snapline. Check your connection and try again.";

const COMMON_MESSAGES_BY_CODE = {
  ...DRIVE_ERROR_MESSAGES,
  ...PLAN_LIMIT_MESSAGES,
  network_error: CONNECTION_MESSAGE,
  unexpected_response: CONNECTION_MESSAGE,
  project_not_found: "This project was deleted, or you’re no longer on it.",
  photo_not_found: "This photo was deleted, or you’re no longer on its project.",
  file_not_found: "This file was deleted, or you’re no longer on its project.",
  report_not_found: "This report was deleted, or you’re no longer on its project.",
  report_empty: "All of this report’s photos were deleted. Edit it to add others.",
  photo_unavailable: "A photo in this report was deleted or moved. Remove it from the report first.",
  version_unavailable: "A marked-up photo in this report never uploaded. Remove it and add it again.",
  role_forbidden: "Your role on this project doesn’t allow that. Ask an Admin to change it.",
  rate_limited: "That’s too many tries for now. Wait a while, then try again.",
  invalid_input: "Some of what you entered isn’t valid. Check it and try again.",
};

/** The text to show for a failed request. `messagesByCode` holds the texts that are particular to the caller. */
export function getErrorMessage(error, messagesByCode = {}) {
  return messagesByCode[error.code] ?? COMMON_MESSAGES_BY_CODE[error.code] ?? "Something went wrong. Try again.";
}
