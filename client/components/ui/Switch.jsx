import { Switch as NativeSwitch } from "react-native";

import { useThemeColors } from "../../hooks/useTheme";

export function Switch({ label, value, isDisabled, onChange }) {
  const colors = useThemeColors();
  return (
    <NativeSwitch
      aria-label={label}
      value={value}
      disabled={isDisabled}
      trackColor={{ false: colors["input-border"], true: colors["accent-strong"] }}
      thumbColor={colors["on-media"]}
      activeThumbColor={colors["on-media"]}
      onValueChange={onChange}
    />
  );
}
