import { readFontFiles } from "../../../dev/scripts/imageFonts.cjs";
import { BACKDROP_COLOR, decodeOriginal, renderVersion } from "../../services/editor/versionRenderer";
import { splitColorProfile } from "../../services/images/colorProfile";
import { createFontSet } from "../../services/images/imageText";
import { renderStampedPhoto } from "../../services/images/stampRenderer";
import {
  flipHorizontally,
  flipVertically,
  IDENTITY_TRANSFORM,
  rotateClockwise,
} from "../../utils/editor/imageTransform";
import { convertToDisplayP3, createTestImage, decodeImage, readExifTags, readStampBand } from "../support/images";

const PHOTO = {
  capturedAt: "2027-01-08T09:41:07.250-08:00",
  lat: 45.52306,
  lng: -122.67648,
  stampText: "2027-01-08 09:41 -08:00 · 45.52306, -122.67648 (±4 m) · 47° NE · 52 m · Alder Street Residence",
};
const STAMP_PATTERN = /^2027-01-08 09:41.*45.52306.*Alder Street Residence$/s;
const REFERENCE_COLORS = { white: [255, 255, 255], red: [255, 0, 0], green: [34, 197, 94], dark: [15, 23, 42] };
const ORIENTATIONS = [
  { name: "landscape", width: 1600, height: 1200 },
  { name: "portrait", width: 1200, height: 1600 },
];

// In levels of 255. JPEG loss stays below it; a mirrored or shifted stamp is several times above it.
const MAX_BAND_DIFFERENCE = 4;

const stampedPhotosByKey = new Map();
let fontSet;

/** `coordinates` are x and y in turn. */
function createShape(type, coordinates, fields) {
  const points = coordinates.flatMap((x, index) => (index % 2 === 0 ? [[x, coordinates[index + 1]]] : []));
  return { type, color: "green", size: 20, points, ...fields };
}

const createLabel = (text, center, size = 80) => createShape("text", center, { text, size });
const createCrop = (x, y, width, height) => ({ ...IDENTITY_TRANSFORM, crop: { x, y, width, height } });

function getNearestColorName(pixel) {
  const distances = Object.values(REFERENCE_COLORS).map((color) =>
    color.reduce((sum, value, index) => sum + (value - pixel[index]) ** 2, 0),
  );
  return Object.keys(REFERENCE_COLORS)[distances.indexOf(Math.min(...distances))];
}

/** A stamped photo of one `color` that has a red square of 300 px in its top left corner. Each is rendered once. */
async function getStampedPhoto({ width, height }, color = "white") {
  const key = [width, height, color].join();
  if (!stampedPhotosByKey.has(key)) {
    const frameBytes = await createTestImage({ width, height, color });
    const { bytes } = renderStampedPhoto({ frameBytes, stampText: PHOTO.stampText, fontSet, maxLongEdgePx: Infinity });
    stampedPhotosByKey.set(key, { ...(await decodeImage(bytes)), bytes });
  }
  return stampedPhotosByKey.get(key);
}

async function renderFromBytes(originalBytes, { transform = IDENTITY_TRANSFORM, shapes = [], photo = PHOTO } = {}) {
  const original = decodeOriginal(originalBytes);
  const { bytes } = renderVersion({ original, markup: { transform, shapes }, photo, fontSet });
  original.dispose();
  const image = await decodeImage(bytes);
  return { ...image, bytes, getColor: ([x, y]) => getNearestColorName(image.getPixel(x, y)) };
}

const renderTestVersion = async (size, options) => renderFromBytes((await getStampedPhoto(size)).bytes, options);

function listGridPoints({ y = 0, width, height }, spacing) {
  const points = [];
  for (let row = y; row < y + height; row += spacing) {
    for (let column = 0; column < width; column += spacing) points.push([column, row]);
  }
  return points;
}

const findPoints = (image, color, rect) => listGridPoints(rect, 10).filter((point) => image.getColor(point) === color);

/** The mean difference between the band of `image` and that of a newly stamped photo of its size and of `color`. */
async function getBandDifference(image, color) {
  const expectedImage = await getStampedPhoto(image, color);
  const height = Math.round(image.height * 0.03);
  const differences = listGridPoints({ y: image.height - height, width: image.width, height }, 4).map(([x, y]) =>
    Math.abs(image.getPixel(x, y)[1] - expectedImage.getPixel(x, y)[1]),
  );
  return differences.reduce((sum, difference) => sum + difference) / differences.length;
}

beforeAll(async () => {
  fontSet = createFontSet(await readFontFiles());
});

describe.each(ORIENTATIONS)("a $name photo", (size) => {
  const { width, height } = size;

  describe.each([
    { shape: createShape("pen", [400, 400, 600, 400, 800, 400, 800, 800]), painted: [500, 400], blank: [600, 600] },
    { shape: createShape("arrow", [400, 600, 900, 600]), painted: [840, 565], blank: [460, 565] },
    { shape: createShape("rectangle", [900, 800, 400, 400]), painted: [400, 400], blank: [650, 600] },
    { shape: createShape("ellipse", [400, 400, 900, 800]), painted: [650, 400], blank: [400, 400] },
    { shape: createLabel("Crack", [600, 600]), painted: [600, 545], blank: [600, 500] },
  ])("with the $shape.type tool", ({ shape, painted, blank }) => {
    let image;

    beforeAll(async () => {
      image = await renderTestVersion(size, { shapes: [shape] });
    });

    test("has the shape, and the photo beside it", () => {
      expect([painted, blank].map(image.getColor)).toEqual(["green", "white"]);
    });

    test("has the original's band", async () => {
      expect(await getBandDifference(image, "white")).toBeLessThan(MAX_BAND_DIFFERENCE);
    });
  });

  const quarterTurn = rotateClockwise(IDENTITY_TRANSFORM);
  const turnedSize = [height * 0.97, Math.round(width / 0.97)];

  describe.each([
    ["rotated by 90°", quarterTurn, turnedSize, "top right"],
    ["rotated by 180°", rotateClockwise(quarterTurn), [width, height], "bottom right"],
    ["rotated by 270°", rotateClockwise(rotateClockwise(quarterTurn)), turnedSize, "bottom left"],
    ["flipped horizontally", flipHorizontally(IDENTITY_TRANSFORM), [width, height], "top right"],
    ["flipped vertically", flipVertically(IDENTITY_TRANSFORM), [width, height], "bottom left"],
    ["rotated, then flipped horizontally", flipHorizontally(quarterTurn), turnedSize, "top left"],
    ["rotated, then flipped vertically", flipVertically(quarterTurn), turnedSize, "bottom right"],
    ["cropped", createCrop(0, 0, width - 200, (height - 200) * 0.97), [width - 200, height - 200], "top left"],
  ])("%s", (_name, transform, expectedSize, expectedCorner) => {
    let image;

    function getCornerPoint(inset) {
      const x = expectedCorner.includes("left") ? inset : image.width - inset;
      return [x, expectedCorner.includes("top") ? inset : image.height * 0.97 - inset];
    }

    beforeAll(async () => {
      image = await renderTestVersion(size, { transform, shapes: [createShape("pen", [200, 200])] });
    });

    test("keeps its resolution", () => {
      expect([image.width, image.height]).toEqual(expectedSize);
    });

    test(`has the red square at the ${expectedCorner}, with its shape still on it`, () => {
      expect([getCornerPoint(50), getCornerPoint(200)].map(image.getColor)).toEqual(["red", "green"]);
    });

    test("has the stamp upright at the bottom", async () => {
      expect(await getBandDifference(image, BACKDROP_COLOR)).toBeLessThan(MAX_BAND_DIFFERENCE);
    });

    test("has no second band at any edge", () => {
      const [right, bottom] = [image.width - 3, image.height * 0.97 - 3];
      const pixels = [
        image.getPixel(600, 2),
        image.getPixel(600, bottom),
        image.getPixel(2, 500),
        image.getPixel(right, 500),
      ];

      expect(Math.min(...pixels.flat())).toBeGreaterThan(230);
    });
  });

  test("keeps shapes out of the band", async () => {
    const shapes = [
      createShape("pen", [0, height, width, height], { size: 200 }),
      createLabel("Cover", [300, height * 0.97]),
    ];

    const image = await renderTestVersion(size, { shapes });

    expect(image.getColor([width - 50, height * 0.96])).toBe("green");
    expect(await getBandDifference(image, "white")).toBeLessThan(MAX_BAND_DIFFERENCE);
  });
});

const [LANDSCAPE] = ORIENTATIONS;

test.each([
  ["the smallest crop", createCrop(500, 500, 117, 117)],
  ["the narrowest crop", createCrop(500, 0, 117, 1100)],
])("has a legible stamp after %s", async (_name, transform) => {
  const image = await renderTestVersion(LANDSCAPE, { transform });

  expect(await readStampBand(image.bytes)).toMatch(STAMP_PATTERN);
});

test("an arrow on a 4032×3024 photo gives a version of that size", async () => {
  const size = { width: 4032, height: 3024 };
  const shapes = [createShape("arrow", [400, 600, 900, 600])];

  expect(await renderFromBytes(await createTestImage(size), { shapes })).toMatchObject(size);
});

test("a rotated version has the capture time and the position as EXIF", async () => {
  const { bytes } = await renderTestVersion(LANDSCAPE, { transform: rotateClockwise(IDENTITY_TRANSFORM) });

  expect(await readExifTags(bytes)).toMatchObject({
    DateTimeOriginal: "2027:01:08 09:41:07",
    Orientation: 1,
    latitude: expect.closeTo(PHOTO.lat, 4),
    longitude: expect.closeTo(PHOTO.lng, 4),
  });
});

test("a version keeps the color profile of its original", async () => {
  const originalBytes = new Uint8Array(await convertToDisplayP3(await createTestImage(LANDSCAPE)));

  const { bytes } = await renderFromBytes(originalBytes);

  expect(splitColorProfile(bytes).profileBytes).toEqual(splitColorProfile(originalBytes).profileBytes);
});

test("a crop moves shapes with the photo", async () => {
  const options = { transform: createCrop(200, 100, 1300, 970), shapes: [createShape("pen", [700, 600])] };

  const image = await renderTestVersion(LANDSCAPE, options);

  expect([image.getColor([90, 190]), image.getColor([110, 210]), image.getColor([500, 500])]).toEqual([
    "red",
    "white",
    "green",
  ]);
});

test("a crop that reaches into the original's band stops above it", async () => {
  const image = await renderTestVersion(LANDSCAPE, { transform: createCrop(0, 194, 1600, 1006) });

  expect([image.height, image.getColor([800, 965])]).toEqual([1000, "white"]);
});

test("a white shape on a white photo has a dark outline", async () => {
  const shapes = [createShape("rectangle", [400, 400, 900, 800], { color: "white" })];

  expect((await renderTestVersion(LANDSCAPE, { shapes })).getColor([650, 388])).toBe("dark");
});

test("the pen rounds a corner between its points", async () => {
  const image = await renderTestVersion(LANDSCAPE, { shapes: [createShape("pen", [400, 400, 800, 400, 800, 800])] });

  expect([image.getColor([800, 400]), image.getColor([700, 450])]).toEqual(["white", "green"]);
});

test.each([
  ["a horizontal flip", flipHorizontally(IDENTITY_TRANSFORM)],
  ["a vertical flip", flipVertically(IDENTITY_TRANSFORM)],
  ["a rotation", rotateClockwise(IDENTITY_TRANSFORM)],
])("text is upright and not mirrored after %s", async (_name, transform) => {
  const image = await renderTestVersion(LANDSCAPE, { transform, shapes: [createLabel("L", [800, 582], 400)] });

  const getColorFromCenter = (x, y) => image.getColor([image.width / 2 + x, (image.height * 0.97) / 2 + y]);
  const quadrants = {
    topLeft: getColorFromCenter(-55, -120),
    topRight: getColorFromCenter(55, -120),
    bottomRight: getColorFromCenter(55, 125),
  };
  expect(quadrants).toEqual({ topLeft: "dark", topRight: "green", bottomRight: "dark" });
});

test("a long note in a corner wraps and stays whole", async () => {
  const text = "Seal this joint before the next pour. ".repeat(3).trim();

  const centered = await renderTestVersion(LANDSCAPE, { shapes: [createLabel(text, [800, 580])] });
  const cornered = await renderTestVersion(LANDSCAPE, { shapes: [createLabel(text, [1590, 1160])] });

  const countLabelPoints = (image) => findPoints(image, "green", { width: 1600, height: 1164 }).length;
  expect(countLabelPoints(cornered) / countLabelPoints(centered)).toBeCloseTo(1, 1);
});

test("a note whose spot is cropped away is not drawn", async () => {
  const options = { transform: createCrop(0, 0, 1300, 970), shapes: [createLabel("Crack", [1400, 500])] };

  expect(findPoints(await renderTestVersion(LANDSCAPE, options), "green", { width: 1300, height: 970 })).toEqual([]);
});

test("a photo that was uploaded without stampText keeps the pixels of its band", async () => {
  const options = { transform: flipHorizontally(IDENTITY_TRANSFORM), photo: { ...PHOTO, stampText: null } };

  const image = await renderTestVersion(LANDSCAPE, options);

  expect(await getBandDifference(image, "white")).toBeLessThan(MAX_BAND_DIFFERENCE);
});
