import { FontWeight, Skia } from "@shopify/react-native-skia";

const UNBOUNDED_WIDTH = 1_000_000;

/** @typedef {{ builder: import("@shopify/react-native-skia").SkParagraphBuilder, families: string[] }} FontSet */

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
  // A builder owns Skia's caches of typefaces and shaped text, and cannot be disposed of on a phone, so one is shared.
  return { builder: Skia.ParagraphBuilder.Make({}, provider), families };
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
  fontSet.builder.reset();
  const paragraph = fontSet.builder
    .pushStyle({ fontFamilies: fontSet.families, fontSize, fontStyle, color: Skia.Color(color) })
    .addText(text)
    .build();
  paragraph.layout(maxWidth);
  return paragraph;
}
