// These colors are burned into images, so they do not follow the theme.

/** Every shape has this outline. Each color below contrasts with it, so one of the two shows on any background. */
export const OUTLINE_COLOR = "#0f172a";

export const MARKUP_COLORS = {
  red: { label: "Red", fill: "#ef2d2d", text: "#ffffff" },
  orange: { label: "Orange", fill: "#fb923c", text: OUTLINE_COLOR },
  yellow: { label: "Yellow", fill: "#facc15", text: OUTLINE_COLOR },
  green: { label: "Green", fill: "#22c55e", text: OUTLINE_COLOR },
  blue: { label: "Blue", fill: "#2f74f0", text: "#ffffff" },
  white: { label: "White", fill: "#ffffff", text: OUTLINE_COLOR },
};

/** The ratios are fractions of the mean of the image's width and height. */
export const MARKUP_SIZES = {
  small: { label: "Small", strokeWidthRatio: 0.006, fontSizeRatio: 0.028 },
  medium: { label: "Medium", strokeWidthRatio: 0.012, fontSizeRatio: 0.042 },
  large: { label: "Large", strokeWidthRatio: 0.02, fontSizeRatio: 0.06 },
};

export const MAX_LABEL_LENGTH = 200;
