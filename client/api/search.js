/** @import { SearchPage } from "./schema" */

/** @returns {Promise<SearchPage>} */
export async function searchProject(http, projectId, params) {
  return (await http.get(`/projects/${projectId}/search`, { params })).data;
}

/** @returns {Promise<SearchPage>} */
export async function searchAllProjects(http, params) {
  return (await http.get("/search", { params })).data;
}
