/** @import { PasswordChange, UserResponse, UserUpdate } from "./schema" */

/** @returns {Promise<UserResponse>} */
export async function getCurrentUser(http) {
  return (await http.get("/me")).data;
}

/**
 * @param {UserUpdate} body
 * @returns {Promise<UserResponse>}
 */
export async function updateCurrentUser(http, body) {
  return (await http.patch("/me", body)).data;
}

/** @param {PasswordChange} body */
export async function changePassword(http, body) {
  await http.put("/me/password", body);
}

export async function sendVerificationMail(http) {
  await http.post("/me/email-verification");
}

/** @returns {Promise<UserResponse>} */
export async function verifyEmail(http, { code }) {
  return (await http.post("/me/email-verification/confirm", { code })).data;
}
