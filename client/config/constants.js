export const REQUEST_TIMEOUT_MS = 20_000;
export const PHOTO_LONG_EDGE_PX = 2560;
export const PHOTO_JPEG_QUALITY = 82;
export const MAX_POSITION_AGE_MS = 120_000;
export const MAX_SITE_CENTER_ERROR_M = 100;
export const LOW_SPACE_BYTES = 300_000_000;
