import { object, string } from "yup";

import { ROLES } from "./roles";
import { emailSchema } from "../auth/authSchemas";

const MAX_EMAILS_PER_FORM = 50;
const CODE_LENGTH = 10;
// `Dan Kowalski <dan@example.com>` or `"Kowalski, Dan" <dan@example.com>`, as mail apps copy a recipient.
const NAMED_ADDRESS_PATTERN = /(?:"[^"]*"\s*|[^,;<>"@]*)<([^<>]*)>/g;

export const INVITATION_ERROR_MESSAGES = {
  invitation_not_found: "We can’t find that invitation. Check the code in the newest email, or ask for a new one.",
  invitation_used: "This invitation has been used. If you didn’t accept it yourself, ask for a new one.",
  invitation_expired: "This invitation has expired. Ask the person who invited you to send it again.",
  already_member: "You’re already on this project.",
};

export const describeInvitation = ({ inviterName, role }) => `${inviterName} invited you as ${ROLES[role].phrase}`;

/** Splits typed or pasted text into distinct lower-case entries, which may not be valid addresses. */
export function parseEmailList(text = "") {
  const entries = text
    .replace(NAMED_ADDRESS_PATTERN, " $1 ")
    .toLowerCase()
    .split(/[\s,;]+/);
  return [...new Set(entries.filter(Boolean))];
}

/** Reads a typed code or a pasted invitation link. Returns null when the text is neither. */
export function parseInvitationCode(text = "") {
  const code = (text.match(/invitations\/([\w-]+)/)?.[1] ?? text).replace(/[^a-z0-9]/gi, "");
  return code.length === CODE_LENGTH ? code.toUpperCase() : null;
}

function validateEmailList(text, { createError }) {
  const emails = parseEmailList(text);
  const invalidEntry = emails.find((email) => !emailSchema.isValidSync(email));
  if (emails.length === 0) return createError({ message: "Enter an email address." });
  if (invalidEntry) return createError({ message: () => `“${invalidEntry}” doesn’t look like an email address.` });
  return (
    emails.length <= MAX_EMAILS_PER_FORM ||
    createError({ message: `Invite up to ${MAX_EMAILS_PER_FORM} people at a time.` })
  );
}

export const inviteFormSchema = object({ email: string().test(validateEmailList) });

export const joinFormSchema = object({
  code: string().test({
    test: (text) => parseInvitationCode(text) !== null,
    message: `Enter the ${CODE_LENGTH} letters and digits from your invitation email.`,
  }),
});
