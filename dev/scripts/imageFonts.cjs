const { readFile } = require("node:fs/promises");
const path = require("node:path");

const FONT_DIRECTORY = path.join(__dirname, "../../node_modules/@expo-google-fonts");
// Noto Sans JP stands in for the system fonts of a phone.
const FONT_PATHS = ["inter/500Medium/Inter_500Medium.ttf", "noto-sans-jp/500Medium/NotoSansJP_500Medium.ttf"];

/** The imageFonts adapter's function, for Node. */
exports.readFontFiles = () =>
  Promise.all(FONT_PATHS.map(async (fontPath) => new Uint8Array(await readFile(path.join(FONT_DIRECTORY, fontPath)))));
