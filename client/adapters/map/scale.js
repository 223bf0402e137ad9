import { getMetersPerPixel } from "./projection";

const MAX_SCALE_WIDTH = 110;

/** The longest distance of 1, 2 or 5 times a power of ten that fits the scale bar, and its width in pixels. */
export function getScale(camera) {
  "worklet";
  const metersPerPixel = getMetersPerPixel(camera);
  const maxDistanceM = metersPerPixel * MAX_SCALE_WIDTH;
  const powerOfTen = 10 ** Math.floor(Math.log10(maxDistanceM));
  const distanceM = powerOfTen * ([5, 2].find((factor) => factor * powerOfTen <= maxDistanceM) ?? 1);
  return { distanceM, width: distanceM / metersPerPixel };
}
