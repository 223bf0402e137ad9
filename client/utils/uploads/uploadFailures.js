import { PLAN_LIMIT_MESSAGES } from "../plans/planLimits";

const NO_ANSWER = { summary: "The server didn’t answer", advice: "Retry when you have better signal." };
const UNREADABLE = { summary: "The file can’t be read", advice: "If retrying doesn’t help, take the photo again." };
const TOO_LARGE = { summary: "The file is too large", advice: "Snapline takes photos up to 25 MB and 60 megapixels." };
const SERVER_ERROR = { summary: "The server had a problem", advice: "Retry in a few minutes." };

const RETRYABLE_FAILURES_BY_CODE = {
  network_error: NO_ANSWER,
  unexpected_response: { ...NO_ANSWER, advice: "If you’re on Wi-Fi, check whether it asks you to sign in." },
  sha256_mismatch: { ...NO_ANSWER, summary: "It didn’t arrive in one piece" },
  file_unreadable: UNREADABLE,
  file_damaged: UNREADABLE,
  corrupt_image: UNREADABLE,
  unsupported_image: UNREADABLE,
  stamp_failed: { summary: "It couldn’t be stamped", advice: "Free up space and close other apps, then retry." },
};

// A retry fails in the same way until the plan, the role, the project or the app changes.
const PERSISTENT_FAILURES_BY_CODE = {
  file_too_large: TOO_LARGE,
  image_too_large: TOO_LARGE,
  body_too_large: TOO_LARGE,
  storage_limit: { summary: "Your storage is full", advice: "Uploads resume when there’s room." },
  owner_storage_limit: { summary: "The owner’s storage is full", advice: "Uploads resume when they upgrade." },
  project_limit: { summary: "No room for this project", advice: PLAN_LIMIT_MESSAGES.project_limit },
  role_forbidden: { summary: "Your role doesn’t allow it", advice: "Ask an Admin to change your role, then retry." },
  project_not_found: {
    summary: "No access to this project",
    advice: "It was deleted, or you’re no longer on it. Ask its Owner to restore it or invite you again, then retry.",
  },
  photo_not_found: {
    summary: "No access to this photo",
    advice: "It was deleted, or you’re no longer on its project.",
  },
  invalid_input: { summary: "The server refused it", advice: "Update Snapline, then retry." },
};

/** The user's words for the `errorCode` of an upload or an edit: a `summary` for a row, and one line of `advice`. */
export const describeFailure = (errorCode) =>
  RETRYABLE_FAILURES_BY_CODE[errorCode] ?? PERSISTENT_FAILURES_BY_CODE[errorCode] ?? SERVER_ERROR;

export const isPersistentFailure = (errorCode) => Object.hasOwn(PERSISTENT_FAILURES_BY_CODE, errorCode);

export function formatFailure(errorCode) {
  const { summary, advice } = describeFailure(errorCode);
  return `${summary}. ${advice}`;
}

/** Why a record needs the user's attention: its own failure, or the refusal of its new project. Otherwise null. */
export function getBlockingErrorCode(record, edits) {
  if (record.state === "failed") return record.errorCode ?? "unknown";
  const projectEdit = edits.find(({ type, subjectId }) => type === "createProject" && subjectId === record.projectId);
  return projectEdit?.errorCode ?? null;
}
