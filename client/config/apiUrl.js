// CommonJS, because metro.config.js also loads this file.

/** Returns `apiUrl`, or throws unless it is an HTTPS address. */
function requireHttpsApiUrl(apiUrl) {
  if (!/^https:\/\/[^\s/]\S*$/.test(apiUrl ?? "")) {
    throw new Error(`EXPO_PUBLIC_API_URL must be an https:// address: value=${apiUrl}`);
  }
  return apiUrl;
}

module.exports = { requireHttpsApiUrl };
