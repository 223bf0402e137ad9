import { View } from "react-native";
import Animated, { useAnimatedStyle, withSpring } from "react-native-reanimated";

import { RAISED_SHADOW } from "../../config/theme";
import { CountBadge } from "../ui/CountBadge";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const SELECTED_OFFSET = -8;

export function TabBarItem({ label, badgeCount, isSelected = false, onPress, children }) {
  return (
    <Touchable
      role="tab"
      aria-label={badgeCount ? `${label}, ${badgeCount}` : label}
      aria-selected={isSelected}
      className="flex-1 items-center gap-0.5 pb-1 pt-2"
      onPress={onPress}
    >
      <View className="h-9 items-center justify-center">{children}</View>
      <Text
        variant="badge"
        weight={isSelected ? "semibold" : "medium"}
        color={isSelected ? "accent-text" : "muted"}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Raises the icon of the selected tab in an accent circle. */
export function TabIcon({ isSelected, badgeCount, children }) {
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: withSpring(isSelected ? SELECTED_OFFSET : 0) }],
  }));
  return (
    <Animated.View style={animatedStyle}>
      <View
        className={`h-[46px] w-[46px] items-center justify-center rounded-full ${isSelected ? "bg-accent" : "bg-transparent"}`}
        style={isSelected && { boxShadow: RAISED_SHADOW }}
      >
        {children}
        <CountBadge count={badgeCount} className="-right-1 top-0" />
      </View>
    </Animated.View>
  );
}
