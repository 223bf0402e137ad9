import { View } from "react-native";

import { Text } from "./Text";

/** The label and optional second line of a row. It takes the row's free width. */
export function RowText({ label, description }) {
  return (
    <View className="flex-1">
      <Text weight="semibold">{label}</Text>
      {Boolean(description) && (
        <Text variant="secondary" color="text-secondary">
          {description}
        </Text>
      )}
    </View>
  );
}
