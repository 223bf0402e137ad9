const NUMBER = String.raw`\d+(?:[.,]\d+)?`;
// Decimal degrees, or degrees with minutes and optional seconds. A hemisphere letter can precede or follow.
const ANGLE_PATTERN = new RegExp(
  String.raw`^([NSEW])?\s*([+-])?\s*(${NUMBER})\s*(?:°\s*(?:(${NUMBER})\s*'\s*(?:(${NUMBER})\s*")?)?)?\s*([NSEW])?$`,
);

const normalizeSymbols = (text) =>
  text
    .toUpperCase()
    .replace(/[()[\]]/g, "")
    .replace(/[−–—]/g, "-")
    .replace(/[º˚]/g, "°")
    .replace(/[′’‘]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .trim();

const parseNumber = (text = "0") => Number(text.replace(",", "."));

function parseAngle(text) {
  const match = ANGLE_PATTERN.exec(text.trim());
  if (!match) return null;
  const [, prefix, sign, degrees, minutes, seconds, suffix] = match;
  const hemisphere = prefix ?? suffix;
  if ((prefix && suffix) || (hemisphere && sign) || parseNumber(minutes) >= 60 || parseNumber(seconds) >= 60)
    return null;
  const magnitude = parseNumber(degrees) + parseNumber(minutes) / 60 + parseNumber(seconds) / 3600;
  const isNegative = sign === "-" || hemisphere === "S" || hemisphere === "W";
  return {
    value: isNegative ? -magnitude : magnitude,
    axis: hemisphere && ("NS".includes(hemisphere) ? "lat" : "lng"),
  };
}

function parseAnglePair(firstText, secondText) {
  const [first, second] = [parseAngle(firstText), parseAngle(secondText)];
  if (!first || !second) return null;
  const { lat, lng } = { [first.axis ?? "lat"]: first.value, [second.axis ?? "lng"]: second.value };
  return Math.abs(lat) <= 90 && Math.abs(lng) <= 180 ? { lat, lng } : null;
}

/** Returns `{ lat, lng }`, or null unless `text` has exactly one reading as a position. */
export function parseCoordinates(text) {
  const normalizedText = normalizeSymbols(text);
  // "45,52306" is one number with a decimal comma.
  if (/^[+-]?\d+,\d+$/.test(normalizedText)) return null;
  const candidates = [...normalizedText.matchAll(/\s*[,;/]\s*|\s+/g)]
    .map(({ 0: separator, index }) =>
      parseAnglePair(normalizedText.slice(0, index), normalizedText.slice(index + separator.length)),
    )
    .filter(Boolean);
  return candidates.length === 1 ? candidates[0] : null;
}
