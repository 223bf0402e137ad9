import { vars } from "nativewind";
import { View } from "react-native";

import { THEME_COLORS } from "../../config/theme";
import { ThemeSchemeContext } from "../../hooks/useTheme";

function createColorVariables(colors) {
  return vars(Object.fromEntries(Object.entries(colors).map(([token, color]) => [`--color-${token}`, color])));
}

const COLOR_VARIABLES = {
  light: createColorVariables(THEME_COLORS.light),
  dark: createColorVariables(THEME_COLORS.dark),
};

/** A view whose descendants use the colors of `scheme`: "light" or "dark". */
export function ThemeScope({ scheme, className, children }) {
  return (
    <ThemeSchemeContext value={scheme}>
      <View className={className} style={COLOR_VARIABLES[scheme]}>
        {children}
      </View>
    </ThemeSchemeContext>
  );
}
