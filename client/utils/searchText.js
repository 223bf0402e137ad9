import { formatCount, formatNumber } from "./text";
import inputLimits from "../config/inputLimits.json";

export const MAX_QUERY_LENGTH = inputLimits.Suggestion.query.maxLength;

/** "8 photos", or "200+ photos" when the server stopped counting. */
export function formatMatchCount({ photoCount, isCapped }) {
  return isCapped ? `${formatNumber(photoCount)}+ photos` : formatCount(photoCount, "photo");
}
