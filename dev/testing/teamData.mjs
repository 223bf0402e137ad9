// Creates members through the API at TEST_API_URL, and reads the development mailbox.
import { setTimeout } from "node:timers/promises";

import { create as createAxios } from "axios";

import { createTestUser, generateEmail } from "./apiData.mjs";

// Longer than the 40 s within which the server dispatches a job again after its message was dropped.
const MAIL_TIMEOUT_MS = 100_000;
const POLL_INTERVAL_MS = 50;

/** Resolves to the newest mail to `to` whose subject matches `subjectPattern`. */
export async function waitForMail(to, subjectPattern) {
  const http = createAxios({ baseURL: process.env.TEST_API_URL });
  const deadlineMs = performance.now() + MAIL_TIMEOUT_MS;
  while (performance.now() < deadlineMs) {
    const { items } = (await http.get("/dev/mail", { params: { to } })).data;
    const mail = items.find(({ subject }) => subjectPattern.test(subject));
    if (mail) return mail;
    await setTimeout(POLL_INTERVAL_MS);
  }
  throw new Error(`no mail arrived: to=${to}, subjectPattern=${subjectPattern}`);
}

export async function waitForCode(to, subjectPattern) {
  return (await waitForMail(to, subjectPattern)).text.match(/^[0-9A-Z-]{6,}$/m)[0];
}

/** Resolves to the invited membership, with the mailed `code`. */
export async function inviteMember(inviter, project, { email = generateEmail(), role = "editor" } = {}) {
  const { data: membership } = await inviter.http.post(`/projects/${project.id}/members`, { email, role });
  return { ...membership, code: await waitForCode(email, /invited you/) };
}

/** Resolves to a new user, with `membershipId`, who has accepted an invitation to `project`. */
export async function addMember(inviter, project, role, { displayName = "Linh Nguyen" } = {}) {
  const { id: membershipId, code } = await inviteMember(inviter, project, { role });
  const user = await createTestUser({ displayName });
  await user.http.post(`/invitations/${code}/accept`);
  return { ...user, membershipId };
}

export async function verifyEmail(user) {
  await user.http.post("/me/email-verification/confirm", { code: await waitForCode(user.email, /Verify/) });
}

/** Sets the same password with a mailed code. Resolves to `user` with the tokens of the new session. */
export async function resetPassword(user) {
  const { email, password: newPassword, http } = user;
  await http.post("/auth/password-reset", { email });
  const code = await waitForCode(email, /Reset/);
  const { data } = await http.post("/auth/password-reset/confirm", { email, code, newPassword });
  return { ...user, authResponse: data };
}
