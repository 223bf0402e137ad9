import { create as createAxios, isAxiosError } from "axios";

import { ApiError } from "./ApiError";
import { REQUEST_TIMEOUT_MS } from "../config/constants";

/**
 * Creates the axios instance that the resource modules take as `http`. It rejects with ApiError.
 * With a `tokenManager`, requests carry the access token and are repeated once after a 401.
 */
export function createHttpClient({ apiUrl, transport, tokenManager }) {
  const http = createAxios({
    baseURL: apiUrl,
    adapter: transport,
    timeout: REQUEST_TIMEOUT_MS,
    // Serializes an array as tag=a&tag=b, which is the form that FastAPI reads.
    paramsSerializer: { indexes: null },
  });
  if (tokenManager) addAuthentication(http, tokenManager);
  http.interceptors.response.use(validateResponse, (error) => {
    throw isAxiosError(error) ? toApiError(error) : error;
  });
  return http;
}

function addAuthentication(http, tokenManager) {
  http.interceptors.request.use(async (config) => {
    config.accessToken = await tokenManager.getAccessToken();
    config.headers.Authorization = `Bearer ${config.accessToken}`;
    return config;
  });
  http.interceptors.response.use(null, async (error) => {
    if (error.response?.status !== 401 || error.config.isRetry) throw error;
    tokenManager.expireAccessToken(error.config.accessToken);
    return http.request({ ...error.config, isRetry: true });
  });
}

// A captive portal answers any request with 200 and an HTML page.
function validateResponse(response) {
  if (response.status === 204 || typeof response.data === "object") return response;
  throw createUnexpectedResponseError(response);
}

function toApiError({ response, message }) {
  if (!response) return new ApiError({ code: "network_error", detail: message });
  // The status of a response from a proxy or a captive portal says nothing about the request.
  if (typeof response.data?.code !== "string") return createUnexpectedResponseError(response);
  return new ApiError({ status: response.status, code: response.data.code, detail: response.data.detail });
}

function createUnexpectedResponseError({ status }) {
  return new ApiError({ code: "unexpected_response", detail: `response is not from the API: status=${status}` });
}
