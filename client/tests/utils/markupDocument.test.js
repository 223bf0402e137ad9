import { getVersionLayout } from "../../services/editor/versionLayout";
import { invertMatrix, mapShapes } from "../../utils/editor/imageTransform";
import { parseMarkup, serializeMarkup } from "../../utils/editor/markupDocument";

const LABEL = { type: "text", color: "red", size: 41.3, points: [[310.7, 420.1]], text: 'T&M "gap" <⅝″>\n東京' };
const MARKUP = {
  transform: { crop: { x: 101, y: 203, width: 333, height: 777 }, isMirrored: true, rotationDeg: 270 },
  shapes: [LABEL],
};

const createJson = (fields) => JSON.stringify({ formatVersion: 1, ...MARKUP, ...fields });

test("a saved markup opens as it was", () => {
  expect(parseMarkup(serializeMarkup(MARKUP))).toEqual(MARKUP);
});

test("shapes do not drift through the editor's coordinates", () => {
  const { matrix } = getVersionLayout({ width: 2560, height: 1920 }, MARKUP.transform);

  const shapes = mapShapes(invertMatrix(matrix), mapShapes(matrix, MARKUP.shapes));

  expect(serializeMarkup({ ...MARKUP, shapes })).toBe(serializeMarkup(MARKUP));
});

test.each([
  ["no markup", null],
  ["an array", "[]"],
  ["a later format", createJson({ formatVersion: 2 })],
  ["no transform", createJson({ transform: undefined })],
  ["an unknown shape", createJson({ shapes: [{ ...LABEL, type: "star" }] })],
  ["an arrow with one point", createJson({ shapes: [{ ...LABEL, type: "arrow" }] })],
  ["a point that is not numeric", createJson({ shapes: [{ ...LABEL, points: [["1", 2]] }] })],
  ["a label without text", createJson({ shapes: [{ ...LABEL, text: undefined }] })],
])("parseMarkup returns null for %s", (_name, markupJson) => {
  expect(parseMarkup(markupJson)).toBeNull();
});
