import { object, string } from "yup";

import { parseCoordinates } from "./coordinates";
import INPUT_LIMITS from "../../config/inputLimits.json";
import { formatNumber } from "../text";

const { name: NAME_LIMITS, address: ADDRESS_LIMITS, radiusM: RADIUS_LIMITS } = INPUT_LIMITS.ProjectCreate;
// Whole meters, with optional thousands separators and unit: "300", "1,200", "1 200 m".
const RADIUS_PATTERN = /^(\d+|\d{1,3}([.,\s]\d{3})+)\s*(m|met(er|re)s?)?$/i;

export const EMPTY_PROJECT_FORM = { name: "", address: "", radius: String(RADIUS_LIMITS.default), center: "" };

/** Returns the default for blank text, and null for text that is not a radius within the limits. */
function parseRadiusM(text = "") {
  if (!text.trim()) return RADIUS_LIMITS.default;
  if (!RADIUS_PATTERN.test(text.trim())) return null;
  const radiusM = Number(text.replace(/\D/g, ""));
  return radiusM >= RADIUS_LIMITS.minimum && radiusM <= RADIUS_LIMITS.maximum ? radiusM : null;
}

export const projectFormSchema = object({
  name: string()
    .trim()
    .required("Give the project a name.")
    .max(NAME_LIMITS.maxLength, "Use ${max} characters or fewer."),
  address: string().trim().max(ADDRESS_LIMITS.maxLength, "Use ${max} characters or fewer."),
  radius: string().test({
    test: (text) => parseRadiusM(text) !== null,
    message: `Enter whole metres, from ${RADIUS_LIMITS.minimum} to ${formatNumber(RADIUS_LIMITS.maximum)}.`,
  }),
  center: string()
    .trim()
    .test({
      test: (text) => !text || parseCoordinates(text) !== null,
      message: "Enter latitude, then longitude, like 45.52306, -122.67648.",
    }),
});

/** Converts form values that pass projectFormSchema to the API's fields. */
export function toProjectFields({ name, address, radius, center }) {
  const coordinates = parseCoordinates(center);
  return {
    name: name.trim(),
    address: address.trim() || null,
    radiusM: parseRadiusM(radius),
    centerLat: coordinates?.lat ?? null,
    centerLng: coordinates?.lng ?? null,
  };
}
