/** @import { AuthResponse, LoginRequest, PasswordReset, PlatformSignInRequest, SignupRequest, TokenPair } from "./schema" */

/**
 * @param {SignupRequest} body
 * @returns {Promise<AuthResponse>}
 */
export async function signUp(http, body) {
  return (await http.post("/auth/signup", body)).data;
}

/**
 * @param {LoginRequest} body
 * @returns {Promise<AuthResponse>}
 */
export async function logIn(http, body) {
  return (await http.post("/auth/login", body)).data;
}

/** @returns {Promise<TokenPair>} */
export async function refreshTokens(http, refreshToken) {
  return (await http.post("/auth/refresh", { refreshToken })).data;
}

export async function logOut(http, refreshToken) {
  await http.post("/auth/logout", { refreshToken });
}

/** @returns {Promise<("apple" | "google")[]>} */
export async function listPlatformProviders(http) {
  return (await http.get("/auth/providers")).data.items;
}

export async function createNonce(http) {
  return (await http.post("/auth/nonce")).data.nonce;
}

/**
 * @param {PlatformSignInRequest} body
 * @returns {Promise<AuthResponse>}
 */
export async function signInWithPlatform(http, body) {
  return (await http.post("/auth/platform", body)).data;
}

export async function sendResetMail(http, email) {
  await http.post("/auth/password-reset", { email });
}

/**
 * @param {PasswordReset} body
 * @returns {Promise<AuthResponse>}
 */
export async function resetPassword(http, body) {
  return (await http.post("/auth/password-reset/confirm", body)).data;
}
