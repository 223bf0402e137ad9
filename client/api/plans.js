/** @import { Entitlements } from "./schema" */

/** @returns {Promise<Entitlements>} */
export async function getEntitlements(http, projectId) {
  return (await http.get(`/projects/${projectId}/entitlements`)).data;
}
