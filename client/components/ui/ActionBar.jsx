import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** A bar of ActionBarItems at the bottom of a screen. */
export function ActionBar({ children }) {
  return (
    <View className="border-t border-border">
      <View className="w-full max-w-content flex-row self-center">{children}</View>
    </View>
  );
}

/** An icon over a label. */
export function ActionBarItem({ icon, label, color = "text", isDisabled, className = "", ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`min-h-14 min-w-12 shrink grow items-center gap-1 py-[7px] ${isDisabled ? "opacity-40" : ""} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} size={22} color={color} />
      <Text variant="badge" color={color} maxFontSizeMultiplier={1.2} className="text-center">
        {label}
      </Text>
    </Touchable>
  );
}
