import { StyleSheet } from "react-native";
import Animated, { useAnimatedStyle } from "react-native-reanimated";

import { toViewPoint } from "./projection";

// Larger than any pin, because Android delivers no touch to the part of a child that is outside its parent.
const ANCHOR_SIZE = 96;

const styles = StyleSheet.create({
  anchor: {
    position: "absolute",
    left: -ANCHOR_SIZE / 2,
    top: -ANCHOR_SIZE / 2,
    width: ANCHOR_SIZE,
    height: ANCHOR_SIZE,
    alignItems: "center",
    justifyContent: "center",
    pointerEvents: "box-none",
  },
});

/** Keeps `children` centered on `position` while the camera moves. */
export function PinAnchor({ position: { x, y }, camera, size, children }) {
  const animatedStyle = useAnimatedStyle(() => {
    const viewPoint = toViewPoint({ x, y }, camera.get(), size);
    return { transform: [{ translateX: viewPoint.x }, { translateY: viewPoint.y }] };
  });
  return <Animated.View style={[styles.anchor, animatedStyle]}>{children}</Animated.View>;
}
