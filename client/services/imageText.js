import { FontWeight, Skia } from "@shopify/react-native-skia";

const UNBOUNDED_WIDTH = 1_000_000;

/** @typedef {{ provider: import("@shopify/react-native-skia").SkTypefaceFontProvider, families: string[] }} FontSet */

/**
 * @param {Uint8Array[]} fontFiles In fallback order.
 * @returns {FontSet}
 */
export function createFontSet(fontFiles) {
  const provider = Skia.TypefaceFontProvider.Make();
  const families = fontFiles.map((bytes, index) => {
    const family = `ImageFont${index}`;
    provider.registerFont(Skia.Typeface.MakeFreeTypeFaceFromData(Skia.Data.fromBytes(bytes)), family);
    return family;
  });
  return { provider, families };
}

const fontSetsByAdapter = new WeakMap();

/** Resolves to the FontSet of the `imageFonts` adapter, whose files are read once. */
export async function loadFontSet(imageFonts) {
  if (!fontSetsByAdapter.has(imageFonts))
    fontSetsByAdapter.set(imageFonts, createFontSet(await imageFonts.readFontFiles()));
  return fontSetsByAdapter.get(imageFonts);
}

/** Returns a laid-out paragraph that wraps at `maxWidth`. The caller disposes of it. */
export function createParagraph({ text, fontSet, fontSize, color, isBold = false, maxWidth = UNBOUNDED_WIDTH }) {
  const fontStyle = { weight: isBold ? FontWeight.Bold : FontWeight.Normal };
  const builder = Skia.ParagraphBuilder.Make({}, fontSet.provider);
  const paragraph = builder
    .pushStyle({ fontFamilies: fontSet.families, fontSize, fontStyle, color: Skia.Color(color) })
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  return paragraph;
}
