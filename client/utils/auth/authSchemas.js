import { object, string } from "yup";

import INPUT_LIMITS from "../../config/inputLimits.json";

const { displayName: DISPLAY_NAME_LIMITS, password: PASSWORD_LIMITS } = INPUT_LIMITS.SignupRequest;

export const NEW_PASSWORD_HINT = `At least ${PASSWORD_LIMITS.minLength} characters.`;

// Yup's email() accepts a domain without a dot and rejects non-ASCII addresses; the server does the opposite.
const EMAIL_ATOM = /[^\s@.,:;"()<>[\]\\]+/.source;
const EMAIL_PATTERN = new RegExp(`^${EMAIL_ATOM}(\\.${EMAIL_ATOM})*@${EMAIL_ATOM}(\\.${EMAIL_ATOM})+$`);

export const emailSchema = string()
  .trim()
  .required("Enter an email address.")
  .matches(EMAIL_PATTERN, { message: "That doesn’t look like an email address.", excludeEmptyString: true });

export const displayNameSchema = string()
  .trim()
  .required("Enter your name.")
  .max(DISPLAY_NAME_LIMITS.maxLength, "Use ${max} characters or fewer.");

const newPasswordSchema = string()
  .required("Choose a password.")
  .min(PASSWORD_LIMITS.minLength, "Use at least ${min} characters.")
  .max(PASSWORD_LIMITS.maxLength, "Use ${max} characters or fewer.");

export const signInSchema = object({ email: emailSchema, password: string().required("Enter your password.") });

export const signUpSchema = object({ displayName: displayNameSchema, email: emailSchema, password: newPasswordSchema });

const mailedCodeSchema = string()
  .required("Enter the code from the email.")
  .matches(/^[\s-]*(\d[\s-]*){6}$/, { message: "The code has 6 digits.", excludeEmptyString: true });

export const MAILED_CODE_ERROR_MESSAGES = {
  wrong_code: "That code isn’t right. Use the one in the newest email.",
  code_expired: "That code has expired. Send a new one.",
};

export const profileSchema = object({ displayName: displayNameSchema });
export const verificationSchema = object({ code: mailedCodeSchema });
export const resetRequestSchema = object({ email: emailSchema });
export const passwordResetSchema = object({ code: mailedCodeSchema, newPassword: newPasswordSchema });
export const currentPasswordSchema = signInSchema.pick(["password"]);
export const firstPasswordSchema = object({ newPassword: newPasswordSchema });
export const passwordChangeSchema = currentPasswordSchema.concat(firstPasswordSchema);
