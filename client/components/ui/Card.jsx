import { View } from "react-native";

import { Touchable } from "./Touchable";

/** A bordered surface. It is a button when it has `onPress`. */
export function Card({ className = "", ...containerProps }) {
  const Container = containerProps.onPress ? Touchable : View;
  return (
    <Container
      className={`overflow-hidden rounded-xl border border-border bg-surface ${className}`}
      {...containerProps}
    />
  );
}
