import { useEffect } from "react";
import { View } from "react-native";
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from "react-native-reanimated";

/** A pulsing loading state. `children` lay out SkeletonBlocks in the shape of the content. */
export function Skeleton({ label, className, children }) {
  const opacity = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  useEffect(() => opacity.set(withRepeat(withTiming(0.5, { duration: 800 }), -1, true)), [opacity]);

  return (
    <Animated.View accessible role="progressbar" aria-label={label} style={animatedStyle}>
      <View className={className}>{children}</View>
    </Animated.View>
  );
}

export function SkeletonBlock({ className }) {
  return <View className={`rounded-lg bg-border ${className}`} />;
}
