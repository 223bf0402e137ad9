import { createContext, useContext } from "react";

import { THEME_COLORS } from "../config/theme";

export const ThemeSchemeContext = createContext("light");

export const useThemeScheme = () => useContext(ThemeSchemeContext);

/** The color tokens, for props that do not accept a class name. */
export const useThemeColors = () => THEME_COLORS[useThemeScheme()];
