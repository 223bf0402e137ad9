/** @import { DeletedPhotoResponse, PhotoMapResponse, UploaderResponse } from "./schema" */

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

/** @returns {Promise<PhotoMapResponse>} */
export async function getPhotoMap(http, projectId, filter) {
  return (await http.get(`/projects/${projectId}/map`, { params: filter })).data;
}

/** @returns {Promise<{ items: DeletedPhotoResponse[], nextCursor: ?string }>} */
export async function listDeletedPhotos(http, projectId, params) {
  return (await http.get(`/projects/${projectId}/deleted-photos`, { params })).data;
}

export function getDeletedPhotoFileUrl(http, { id, projectId }, rendition) {
  return http.getUri({ url: `/projects/${projectId}/deleted-photos/${id}/file`, params: { rendition } });
}
