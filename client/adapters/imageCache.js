import { Image } from "expo-image";

export const imageCache = {
  /** Deletes every image that the app has downloaded for display. */
  clearImages: () => Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]),
};
