import { Children } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { useIsLargeText } from "../../hooks/useIsLargeText";

/**
 * The label and optional second line of a row. It takes the row's free width. `accessory`, such as a badge, is beside
 * the text, or under it with large text.
 */
export function RowText({ label, description, accessory }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-1 ${isLargeText ? "gap-1.5" : "flex-row items-center gap-3"}`}>
      <View className={isLargeText ? "" : "flex-1"}>
        <Text weight="semibold">{label}</Text>
        {Boolean(description) && (
          <Text variant="secondary" color="text-secondary">
            {description}
          </Text>
        )}
      </View>
      {Children.toArray(accessory).length > 0 && <View className="flex-row items-center gap-3">{accessory}</View>}
    </View>
  );
}
