import Ionicons from "@expo/vector-icons/Ionicons";

import { useThemeColors } from "../../hooks/useTheme";

/** A decorative Ionicons glyph. The control or text beside it provides the accessibility label. */
export function Icon({ name, size = 20, color = "text" }) {
  return <Ionicons name={name} size={size} color={useThemeColors()[color]} aria-hidden />;
}
