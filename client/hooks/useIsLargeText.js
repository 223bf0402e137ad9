import { useWindowDimensions } from "react-native";

// Android reports its 130% setting as the nearest 32-bit float, which is below 1.3.
const MAX_REGULAR_FONT_SCALE = 1.25;

/** Whether the system's text size is 130% or more. Side-by-side layouts stack at that size. */
export const useIsLargeText = () => useWindowDimensions().fontScale > MAX_REGULAR_FONT_SCALE;
