/** @import { ProjectCreate, ProjectResponse, ProjectUpdate } from "./schema" */

/** @returns {Promise<ProjectResponse[]>} */
export async function listProjects(http) {
  return (await http.get("/projects")).data.items;
}

/**
 * @param {ProjectCreate} body
 * @returns {Promise<ProjectResponse>}
 */
export async function createProject(http, body) {
  return (await http.post("/projects", body)).data;
}

/**
 * @param {ProjectUpdate} changes
 * @returns {Promise<ProjectResponse>}
 */
export async function updateProject(http, projectId, changes) {
  return (await http.patch(`/projects/${projectId}`, changes)).data;
}

export async function deleteProject(http, projectId) {
  await http.delete(`/projects/${projectId}`);
}
