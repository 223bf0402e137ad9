import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";

/** A pill that states a status. With `isLabelHidden` it shows only its icon. */
export function Badge({ label, icon, iconColor, tone = "neutral", isLabelHidden, accessibilityLabel = label }) {
  const { className, color } = TONES[tone];
  return (
    <View
      accessible
      role="img"
      aria-label={accessibilityLabel}
      className={`min-h-6 flex-row items-center gap-1 rounded-full ${isLabelHidden ? "px-1.5" : "px-2"} ${className}`}
    >
      {icon && <Icon name={icon} size={14} color={iconColor ?? color} />}
      {!isLabelHidden && (
        <Text variant="badge" color={color} numberOfLines={1} maxFontSizeMultiplier={1.3} className="shrink">
          {label}
        </Text>
      )}
    </View>
  );
}
