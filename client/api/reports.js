/**
 * @import { PageReportSummary, ReportBrandingResponse, ReportCreate } from "./schema"
 * @import { ReportPageResponse, ReportResponse, ReportUpdate } from "./schema"
 */

/** @returns {Promise<PageReportSummary>} */
export async function listReports(http, projectId, params) {
  return (await http.get(`/projects/${projectId}/reports`, { params })).data;
}

/** @returns {Promise<ReportResponse>} */
export async function getReport(http, reportId) {
  return (await http.get(`/reports/${reportId}`)).data;
}

/**
 * Resolves to false, having changed nothing, when a report with `body.id` exists.
 * @param {ReportCreate} body
 */
export async function createReport(http, projectId, body) {
  return (await http.post(`/projects/${projectId}/reports`, body)).status === 201;
}

/** @param {ReportUpdate} body */
export async function updateReport(http, reportId, body) {
  await http.put(`/reports/${reportId}`, body);
}

export async function deleteReport(http, reportId) {
  await http.delete(`/reports/${reportId}`);
}

/** @returns {Promise<ReportResponse>} */
export async function generateReportPdf(http, reportId) {
  return (await http.post(`/reports/${reportId}/pdf`)).data;
}

export const getReportPdfUrl = (http, reportId) => http.getUri({ url: `/reports/${reportId}/pdf` });

/** @returns {Promise<(ReportPageResponse & { imageUrl: string })[]>} */
export async function listReportPages(http, reportId) {
  const { items } = (await http.get(`/reports/${reportId}/pages`)).data;
  return items.map((page) => ({ ...page, imageUrl: http.defaults.baseURL + page.imagePath }));
}

/** @returns {Promise<ReportBrandingResponse>} */
export async function getReportBranding(http, projectId) {
  return (await http.get(`/projects/${projectId}/report-branding`)).data;
}

/** @returns {Promise<string[]>} */
export async function listUnavailablePhotoIds(http, projectId, photoIds) {
  const response = await http.get(`/projects/${projectId}/unavailable-photos`, { params: { photoIds } });
  return response.data.unavailablePhotoIds;
}
