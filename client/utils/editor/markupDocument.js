import { array, boolean, mixed, number, object, string } from "yup";

import { IDENTITY_TRANSFORM } from "./imageTransform";
import INPUT_LIMITS from "../../config/inputLimits.json";
import { MARKUP_COLORS, MAX_LABEL_LENGTH } from "../../config/markup";

/**
 * @typedef {object} Shape
 * @property {"pen" | "arrow" | "rectangle" | "ellipse" | "text"} type
 * @property {keyof MARKUP_COLORS} color
 * @property {number} size The stroke width, or the font size of text.
 * @property {number[][]} points A pen's path, an arrow's tail and tip, two opposite corners, or the center of text.
 * @property {string} [text]
 */

/**
 * The content of `markupJson`: all that turns the original into a version. Shapes are in pixels of the original.
 * @typedef {{ transform: import("./imageTransform").ImageTransform, shapes: Shape[] }} Markup
 */

const FORMAT_VERSION = 1;
const MAX_SHAPE_SIZE = 10_000;
const MIN_POINT_COUNTS = { pen: 1, arrow: 2, rectangle: 2, ellipse: 2, text: 1 };

export const MAX_MARKUP_JSON_LENGTH = INPUT_LIMITS.VersionUploadForm.markupJson.maxLength;

/** @type {Markup} */
export const EMPTY_MARKUP = { transform: IDENTITY_TRANSFORM, shapes: [] };

const isPoint = (value) => Array.isArray(value) && value.length === 2 && value.every(Number.isFinite);
const createPixelSchema = (min) => number().integer().min(min).required();

const shapeSchema = object({
  type: string().oneOf(Object.keys(MIN_POINT_COUNTS)).required(),
  color: string().oneOf(Object.keys(MARKUP_COLORS)).required(),
  size: number().positive().max(MAX_SHAPE_SIZE).required(),
  points: mixed().test(
    (points, { parent }) =>
      Array.isArray(points) && points.length >= MIN_POINT_COUNTS[parent.type] && points.every(isPoint),
  ),
  text: string()
    .max(MAX_LABEL_LENGTH)
    .when("type", { is: "text", then: (schema) => schema.required() }),
});

const markupSchema = object({
  formatVersion: number().oneOf([FORMAT_VERSION]).required(),
  transform: object({
    crop: object({
      x: createPixelSchema(0),
      y: createPixelSchema(0),
      width: createPixelSchema(1),
      height: createPixelSchema(1),
    })
      .nullable()
      .defined(),
    isMirrored: boolean().required(),
    rotationDeg: number().oneOf([0, 90, 180, 270]).required(),
  }).required(),
  shapes: array(shapeSchema).required(),
}).strict();

/** @returns {?Markup} Null when `markupJson` is absent, or is JSON of another format, such as a later one. */
export function parseMarkup(markupJson) {
  const markup = JSON.parse(markupJson ?? "null");
  return markupSchema.isValidSync(markup) ? { transform: markup.transform, shapes: markup.shapes } : null;
}

const roundToTenth = (value) => Math.round(value * 10) / 10;

/** Equal markups give equal strings. */
export function serializeMarkup({ transform: { crop, isMirrored, rotationDeg }, shapes }) {
  return JSON.stringify({
    formatVersion: FORMAT_VERSION,
    transform: { crop, isMirrored, rotationDeg },
    shapes: shapes.map(({ type, color, size, points, text }) => ({
      type,
      color,
      size: Math.max(0.1, roundToTenth(size)),
      points: points.map((point) => point.map(roundToTenth)),
      text,
    })),
  });
}
