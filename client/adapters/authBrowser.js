import * as WebBrowser from "expo-web-browser";

export const authBrowser = {
  /** Opens `url` in the system browser. Resolves to the redirect to `returnUrl`, or to null when the user closes it. */
  async openSession(url, returnUrl) {
    const result = await WebBrowser.openAuthSessionAsync(url, returnUrl);
    return result.type === "success" ? result.url : null;
  },
};
