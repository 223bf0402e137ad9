import * as Sharing from "expo-sharing";
import { Platform, Share } from "react-native";

/** Each function opens the system's share sheet. */
export const sharing = {
  shareFile: (fileUri, { mimeType }) => Sharing.shareAsync(fileUri, { mimeType }),
  // expo-sharing accepts only files, and Android's Share ignores `url`. There, `title` is the subject of a mail.
  shareLink: (url, title) => Share.share(Platform.OS === "ios" ? { url, message: title } : { message: url, title }),
};
