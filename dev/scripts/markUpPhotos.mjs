// Marks up demo photos with the app's renderer. Reads [{ photo, contentBase64, color, note }] as JSON from stdin, and
// writes [{ markupJson, contentBase64 }] as JSON to stdout.
import { json } from "node:stream/consumers";

import { importClientModule } from "./clientModules.mjs";
import { readFontFiles } from "./imageFonts.cjs";

const { createFontSet } = await importClientModule("services/images/imageText.js");
const { decodeOriginal, renderVersion } = await importClientModule("services/editor/versionRenderer.js");
const { EMPTY_MARKUP, serializeMarkup } = await importClientModule("utils/editor/markupDocument.js");
const { getShapeSize } = await importClientModule("utils/editor/markupShapes.js");

const fontSet = createFontSet(await readFontFiles());

/** An ellipse near the center, and an arrow to it from `note`. */
function createShapes(imageSize, { color, note }) {
  const createShape = (type, ...unitPoints) => ({
    type,
    color,
    size: getShapeSize(type, "medium", imageSize),
    points: unitPoints.map(([x, y]) => [x * imageSize.width, y * imageSize.height]),
  });
  return [
    createShape("ellipse", [0.38, 0.28], [0.76, 0.58]),
    createShape("arrow", [0.36, 0.8], [0.47, 0.6]),
    { ...createShape("text", [0.36, 0.85]), text: note },
  ];
}

function markUpPhoto({ photo, contentBase64, ...shapeOptions }) {
  const original = decodeOriginal(new Uint8Array(Buffer.from(contentBase64, "base64")));
  const markup = { ...EMPTY_MARKUP, shapes: createShapes(original.size, shapeOptions) };
  const { bytes } = renderVersion({ original, markup, photo, fontSet });
  original.dispose();
  return { markupJson: serializeMarkup(markup), contentBase64: Buffer.from(bytes).toString("base64") };
}

console.log(JSON.stringify((await json(process.stdin)).map(markUpPhoto)));
