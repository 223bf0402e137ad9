import { Text as NativeText } from "react-native";

import { FONT_FAMILIES, MAX_FONT_SCALE, TEXT_VARIANTS } from "../../config/theme";
import { useThemeColors } from "../../hooks/useTheme";

/** `variant` is a key of TEXT_VARIANTS, `weight` a key of FONT_FAMILIES, and `color` a color token. */
export function Text({ variant = "body", weight, color = "text", style, ...textProps }) {
  const colors = useThemeColors();
  const { weight: variantWeight, maxFontScale = MAX_FONT_SCALE, ...variantStyle } = TEXT_VARIANTS[variant];
  const fontFamily = FONT_FAMILIES[weight ?? variantWeight];
  return (
    <NativeText
      maxFontSizeMultiplier={maxFontScale}
      style={[variantStyle, { fontFamily, color: colors[color] }, style]}
      {...textProps}
    />
  );
}
