import { readFontFiles } from "../../../dev/scripts/imageFonts.cjs";
import { createFontSet } from "../../services/images/imageText";
import { renderStampedPhoto } from "../../services/images/stampRenderer";
import { createTestImage, decodeImage, readStampBand } from "../support/images";

const STAMP_PREFIX = "2027-01-08 09:41 -08:00 · 45.52306, -122.67648 (±4 m) · 47° NE · 52 m · ";

let fontSet;

async function stampImage(imageOptions, projectName = "Alder Street Residence") {
  const frameBytes = await createTestImage(imageOptions);
  return renderStampedPhoto({ frameBytes, stampText: STAMP_PREFIX + projectName, fontSet, maxLongEdgePx: 2560 }).bytes;
}

beforeAll(async () => {
  fontSet = createFontSet(await readFontFiles());
});

test("a 12 MP frame is scaled to a long edge of 2560 px", async () => {
  const image = await decodeImage(await stampImage({ width: 4032, height: 3024 }));

  expect(image).toMatchObject({ width: 2560, height: 1920 });
});

test("the band is 60% black over the bottom 3% of the image", async () => {
  const { getPixel } = await decodeImage(await stampImage({ width: 2400, height: 1000 }));

  expect(getPixel(2390, 969)[0]).toBeGreaterThan(240);
  expect(Math.abs(getPixel(2390, 970)[0] - 255 * 0.4)).toBeLessThan(12);
});

test.each([
  [1, 0.1, 0.1],
  [2, 0.9, 0.1],
  [3, 0.9, 0.9],
  [4, 0.1, 0.9],
  [5, 0.1, 0.1],
  [6, 0.9, 0.1],
  [7, 0.9, 0.9],
  [8, 0.1, 0.9],
])("EXIF orientation %i gives an upright image with the band at the bottom", async (orientation, markerX, markerY) => {
  const { width, height, getPixel } = await decodeImage(await stampImage({ width: 800, height: 600, orientation }));

  expect([width, height]).toEqual(orientation < 5 ? [800, 600] : [600, 800]);
  expect(getPixel(width * markerX, height * markerY)[1]).toBeLessThan(30);
  expect(getPixel(1, height - 1)[0]).toBeLessThan(130);
});

test("an 80-character project name wraps to a second line and is not clipped", async () => {
  const projectName = `Łódź Nguyễn 東京 ${"Warehouse ".repeat(6)}Final`;

  const text = await readStampBand(await stampImage({ width: 1920, height: 2560, color: "gray" }, projectName));

  expect(text).toMatch(/^2027-01-08.*\n+.*Warehouse Final$/);
});

test("characters that Inter lacks are drawn with glyphs of their own", async () => {
  const size = { width: 1600, height: 1200 };

  const [tokyoBytes, osakaBytes] = [await stampImage(size, "東京"), await stampImage(size, "大阪")];

  expect(Buffer.compare(tokyoBytes, osakaBytes)).not.toBe(0);
});
