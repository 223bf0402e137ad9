/** @import { PhotoResponse, VersionResponse, VersionUploadForm } from "./schema" */
import { buildFormData, sendWithStallTimeout } from "./multipart";

/** @returns {Promise<VersionResponse[]>} Oldest first. */
export async function listVersions(http, photoId) {
  return (await http.get(`/photos/${photoId}/versions`)).data.items;
}

/**
 * @param {Omit<VersionUploadForm, "file">} fields
 * @returns {Promise<VersionResponse>}
 */
export async function uploadVersion(http, photoId, fields, filePart, transferOptions) {
  const formData = buildFormData(fields, filePart);
  return (
    await sendWithStallTimeout((config) => http.post(`/photos/${photoId}/versions`, formData, config), transferOptions)
  ).data;
}

/** @returns {Promise<PhotoResponse>} */
export async function setCurrentVersion(http, photoId, versionId) {
  return (await http.put(`/photos/${photoId}/current-version`, { versionId })).data;
}
