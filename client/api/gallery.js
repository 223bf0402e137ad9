/** @import { UploaderResponse } from "./schema" */

/** @returns {Promise<number>} */
export async function countPhotos(http, projectId, filter) {
  return (await http.get(`/projects/${projectId}/photo-count`, { params: filter })).data.photoCount;
}

/** @returns {Promise<string[]>} Most recently used first. */
export async function listProjectTags(http, projectId) {
  return (await http.get(`/projects/${projectId}/tags`)).data.items;
}

/** @returns {Promise<UploaderResponse[]>} */
export async function listProjectUploaders(http, projectId) {
  return (await http.get(`/projects/${projectId}/uploaders`)).data.items;
}
