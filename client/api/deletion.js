/** @import { DeletedProject, ProjectResponse } from "./schema" */

/** @returns {Promise<DeletedProject[]>} */
export async function listDeletedProjects(http) {
  return (await http.get("/deleted-projects")).data.items;
}

/** @returns {Promise<ProjectResponse>} */
export async function restoreProject(http, projectId) {
  return (await http.post(`/projects/${projectId}/restore`)).data;
}
