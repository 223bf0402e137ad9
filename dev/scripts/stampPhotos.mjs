// Stamps the demo photos with the app's renderer. Reads [{ inputPath, outputPath, stamp }] as JSON from stdin, and
// writes the stamp texts as JSON to stdout.
import { readFile, writeFile } from "node:fs/promises";
import { json } from "node:stream/consumers";

import { importClientModule } from "./clientModules.mjs";
import { readFontFiles } from "./imageFonts.cjs";

const { PHOTO_LONG_EDGE_PX } = await importClientModule("config/constants.js");
const { createFontSet } = await importClientModule("services/images/imageText.js");
const { renderStampedPhoto } = await importClientModule("services/images/stampRenderer.js");
const { formatStampText } = await importClientModule("utils/capture/stampText.js");

const fontSet = createFontSet(await readFontFiles());
const stampTexts = [];
for (const { inputPath, outputPath, stamp } of await json(process.stdin)) {
  const stampText = formatStampText(stamp);
  const frameBytes = new Uint8Array(await readFile(inputPath));
  await writeFile(
    outputPath,
    renderStampedPhoto({ frameBytes, stampText, fontSet, maxLongEdgePx: PHOTO_LONG_EDGE_PX }).bytes,
  );
  stampTexts.push(stampText);
}
console.log(JSON.stringify(stampTexts));
