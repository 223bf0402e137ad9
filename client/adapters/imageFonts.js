import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";

export const imageFonts = {
  /**
   * Resolves to the font files for text that is drawn into images, in fallback order.
   * Skia's paragraph layout uses the phone's system fonts for characters that these lack.
   */
  async readFontFiles() {
    const asset = await Asset.fromModule(Inter_500Medium).downloadAsync();
    return [await new File(asset.localUri).bytes()];
  },
};
