import { useState } from "react";
import { Pressable } from "react-native";
import { useReducedMotion } from "react-native-reanimated";

const PRESSED_STYLE = { opacity: 0.85, transform: [{ scale: 0.97 }] };
const REDUCED_MOTION_PRESSED_STYLE = { opacity: 0.7 };

/** The base of every control: a Pressable with the button role and press feedback. */
export function Touchable({ role = "button", style, ...pressableProps }) {
  const [isPressed, setIsPressed] = useState(false);
  const pressedStyle = useReducedMotion() ? REDUCED_MOTION_PRESSED_STYLE : PRESSED_STYLE;
  return (
    <Pressable
      role={role}
      style={[style, isPressed && pressedStyle]}
      onPressIn={() => setIsPressed(true)}
      onPressOut={() => setIsPressed(false)}
      {...pressableProps}
    />
  );
}
