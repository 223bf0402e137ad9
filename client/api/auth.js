/** @import { AuthResponse, LoginRequest, SignupRequest, TokenPair } from "./schema" */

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
