import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { MAX_CONTROL_FONT_SCALE } from "../../config/theme";

/** A pressable pill for a filter, a tag or a choice. */
export function Chip({
  label,
  icon,
  trailingIcon,
  isSelected,
  maxFontSizeMultiplier = MAX_CONTROL_FONT_SCALE,
  className = "",
  ...touchableProps
}) {
  const color = isSelected ? "on-accent" : "text";
  return (
    <Touchable
      aria-label={label}
      className={`min-h-12 max-w-full justify-center py-1 ${className}`}
      {...touchableProps}
    >
      <View
        className={`min-h-10 flex-row items-center gap-1.5 rounded-full px-3.5 py-1 ${isSelected ? "bg-accent" : "bg-control"}`}
      >
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text
          variant="label"
          weight="semibold"
          color={color}
          numberOfLines={1}
          maxFontSizeMultiplier={maxFontSizeMultiplier}
          className="shrink"
        >
          {label}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} size={16} color={color} />}
      </View>
    </Touchable>
  );
}
