import { Children } from "react";
import { View } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";

/** Buttons of equal width: side by side, or stacked with large text. */
export function ButtonRow({ className = "", children }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`gap-2 ${isLargeText ? "" : "flex-row"} ${className}`}>
      {Children.toArray(children).map((button) => (
        <View key={button.key} className={isLargeText ? "" : "flex-1"}>
          {button}
        </View>
      ))}
    </View>
  );
}
