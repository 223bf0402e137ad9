import { requireHttpsApiUrl } from "../../config/apiUrl";

test.each(["https://api.example.com", "https://example.com:8443/snapline"])("accepts %s", (apiUrl) => {
  expect(requireHttpsApiUrl(apiUrl)).toBe(apiUrl);
});

test.each([undefined, "", "https://", "api.example.com", "http://localhost:8000", "http://example.com/https://"])(
  "refuses %p",
  (apiUrl) => {
    expect(() => requireHttpsApiUrl(apiUrl)).toThrow("EXPO_PUBLIC_API_URL must be an https:// address");
  },
);
