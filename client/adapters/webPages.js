import { openBrowserAsync } from "expo-web-browser";

export const webPages = {
  openPage: (url) => openBrowserAsync(url),
};
