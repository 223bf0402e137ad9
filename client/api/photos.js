/** @import { PhotoPage, PhotoResponse, PhotoUpdate, PhotoUploadForm } from "./schema" */
import { buildFormData, sendWithStallTimeout } from "./multipart";

/** @returns {Promise<PhotoPage>} */
export async function listPhotos(http, projectId, params) {
  return (await http.get(`/projects/${projectId}/photos`, { params })).data;
}

/** @returns {Promise<PhotoResponse>} */
export async function getPhoto(http, photoId) {
  return (await http.get(`/photos/${photoId}`)).data;
}

/**
 * @param {PhotoUpdate} body
 * @returns {Promise<PhotoResponse>}
 */
export async function updatePhoto(http, photoId, body) {
  return (await http.patch(`/photos/${photoId}`, body)).data;
}

/**
 * @param {Omit<PhotoUploadForm, "file">} fields
 * @returns {Promise<PhotoResponse>}
 */
export async function uploadPhoto(http, fields, filePart, transferOptions) {
  const formData = buildFormData(fields, filePart);
  return (await sendWithStallTimeout((config) => http.post("/photos", formData, config), transferOptions)).data;
}

export async function deletePhoto(http, photoId) {
  await http.delete(`/photos/${photoId}`);
}

export function getPhotoFileUrl(http, photoId, { versionId, rendition }) {
  return http.getUri({ url: `/photos/${photoId}/file`, params: { versionId, rendition } });
}
