/** @import { DataExportResponse } from "./schema" */

/** @returns {Promise<DataExportResponse[]>} */
export async function listExports(http) {
  return (await http.get("/exports")).data.items;
}

/** @returns {Promise<DataExportResponse>} */
export async function startAccountExport(http) {
  return (await http.post("/me/exports")).data;
}

/** @returns {Promise<DataExportResponse>} */
export async function startProjectExport(http, projectId) {
  return (await http.post(`/projects/${projectId}/exports`)).data;
}

export const getExportFileUrl = (http, exportId) => http.getUri({ url: `/exports/${exportId}/file` });
