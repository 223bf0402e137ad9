export const getTermsUrl = (http) => http.getUri({ url: "/terms" });
export const getPrivacyUrl = (http) => http.getUri({ url: "/privacy" });
