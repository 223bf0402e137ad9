/** @import { GalleryLinkCreate, ReportShareResponse, ShareLinkResponse } from "./schema" */

/** @returns {Promise<ShareLinkResponse[]>} */
export async function listShareLinks(http, projectId) {
  return (await http.get(`/projects/${projectId}/share-links`)).data.items;
}

/** @returns {Promise<ReportShareResponse>} */
export async function shareReport(http, reportId) {
  return (await http.post(`/reports/${reportId}/share`)).data;
}

export async function revokeReportLink(http, reportId) {
  await http.delete(`/reports/${reportId}/share`);
}

/**
 * @param {GalleryLinkCreate} body
 * @returns {Promise<ShareLinkResponse>}
 */
export async function createGalleryLink(http, projectId, body) {
  return (await http.post(`/projects/${projectId}/gallery-links`, body)).data;
}

export async function revokeGalleryLink(http, linkId) {
  await http.delete(`/gallery-links/${linkId}`);
}
