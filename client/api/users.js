/** @import { UserResponse } from "./schema" */

/** @returns {Promise<UserResponse>} */
export async function getCurrentUser(http) {
  return (await http.get("/me")).data;
}
