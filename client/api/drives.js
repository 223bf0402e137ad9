/** @import { DriveAuthorizationCreate, DriveCreate, DriveDestination, DriveExportResponse, DriveFolderCreate, DriveFolderResponse, DriveLinkResponse, DrivePage, DriveResponse } from "./schema" */

/** @returns {Promise<DrivePage>} */
export async function listDrives(http) {
  return (await http.get("/drives")).data;
}

/**
 * @param {DriveAuthorizationCreate} body
 * @returns {Promise<string>} The URL of the provider's consent page.
 */
export async function startDriveAuthorization(http, body) {
  return (await http.post("/drives/authorizations", body)).data.authorizationUrl;
}

/**
 * @param {DriveCreate} body
 * @returns {Promise<DriveResponse>}
 */
export async function connectDrive(http, body) {
  return (await http.post("/drives", body)).data;
}

export async function disconnectDrive(http, driveId) {
  await http.delete(`/drives/${driveId}`);
}

/** @returns {Promise<{ items: DriveFolderResponse[], nextCursor: string | null }>} */
export async function listDriveFolders(http, driveId, params) {
  return (await http.get(`/drives/${driveId}/folders`, { params })).data;
}

/**
 * @param {DriveFolderCreate} body
 * @returns {Promise<DriveFolderResponse>}
 */
export async function createDriveFolder(http, driveId, body) {
  return (await http.post(`/drives/${driveId}/folders`, body)).data;
}

/** @returns {Promise<DriveLinkResponse[]>} */
export async function listDriveLinks(http, projectId) {
  return (await http.get(`/projects/${projectId}/drive-links`)).data.items;
}

/**
 * @param {DriveDestination} destination
 * @returns {Promise<DriveLinkResponse>}
 */
export async function createDriveLink(http, projectId, destination) {
  return (await http.post(`/projects/${projectId}/drive-links`, destination)).data;
}

/** @returns {Promise<DriveLinkResponse>} */
export async function setDriveLinkEnabled(http, linkId, enabled) {
  return (await http.patch(`/drive-links/${linkId}`, { enabled })).data;
}

export async function deleteDriveLink(http, linkId) {
  await http.delete(`/drive-links/${linkId}`);
}

/**
 * @param {DriveDestination} destination
 * @returns {Promise<DriveExportResponse>}
 */
export async function createDriveExport(http, reportId, destination) {
  return (await http.post(`/reports/${reportId}/drive-exports`, destination)).data;
}

/** @returns {Promise<DriveExportResponse>} */
export async function getDriveExport(http, exportId) {
  return (await http.get(`/drive-exports/${exportId}`)).data;
}
