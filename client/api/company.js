/** @import { CompanyResponse, CompanyUpdate } from "./schema" */
import { buildFormData, sendWithStallTimeout } from "./multipart";

/** @returns {Promise<CompanyResponse>} */
export async function getCompany(http) {
  return (await http.get("/me/company")).data;
}

/**
 * @param {CompanyUpdate} body
 * @returns {Promise<CompanyResponse>}
 */
export async function updateCompany(http, body) {
  return (await http.put("/me/company", body)).data;
}

/** @returns {Promise<CompanyResponse>} */
export async function uploadLogo(http, filePart) {
  const formData = buildFormData({}, filePart);
  return (await sendWithStallTimeout((config) => http.put("/me/company/logo", formData, config))).data;
}

/** @returns {Promise<CompanyResponse>} */
export async function deleteLogo(http) {
  return (await http.delete("/me/company/logo")).data;
}

/** The server ignores `logoVersion`; it gives each logo its own URL in the image cache. */
export const getLogoUrl = (http, logoVersion) => http.getUri({ url: "/me/company/logo", params: { logoVersion } });
