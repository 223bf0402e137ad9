/** @import { UnconfirmedProject } from "./schema" */

/** @returns {Promise<UnconfirmedProject[]>} */
export async function listUnconfirmedProjects(http) {
  return (await http.get("/me/unconfirmed-projects")).data.items;
}

export async function confirmProject(http, projectId) {
  await http.post(`/me/unconfirmed-projects/${projectId}/confirm`);
}

export async function rejectProject(http, projectId) {
  await http.delete(`/me/unconfirmed-projects/${projectId}`);
}
