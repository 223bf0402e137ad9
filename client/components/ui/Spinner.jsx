import { ActivityIndicator } from "react-native";

import { useThemeColors } from "../../hooks/useTheme";

export function Spinner({ color = "muted", size }) {
  return <ActivityIndicator aria-label="Loading" color={useThemeColors()[color]} size={size} />;
}
