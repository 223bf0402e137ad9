import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

/** PNG keeps transparency, and the conversion covers formats that only the phone can decode, such as HEIC. */
async function convertToPng(sourceUri, maxEdgePx) {
  const context = ImageManipulator.manipulate(sourceUri);
  // The picker's own width and height can be 0.
  const { width, height } = await context.renderAsync();
  if (Math.max(width, height) > maxEdgePx)
    context.resize(width > height ? { width: maxEdgePx } : { height: maxEdgePx });
  const image = await context.renderAsync();
  return (await image.saveAsync({ format: SaveFormat.PNG })).uri;
}

export const imagePicker = {
  /** Opens the system's picker. Resolves to the value to append to a FormData, or to null when the user cancels. */
  async pickImage({ maxEdgePx }) {
    const { canceled, assets } = await launchImageLibraryAsync({ mediaTypes: ["images"], quality: 1 });
    if (canceled) return null;
    return { uri: await convertToPng(assets[0].uri, maxEdgePx), name: "image.png", type: "image/png" };
  },
};
