/** @import { ProjectCreate, ProjectResponse } from "./schema" */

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
