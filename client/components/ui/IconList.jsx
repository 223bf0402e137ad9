import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";

/** Lines of text, each after the same icon. */
export function IconList({ lines, icon = "checkmark", iconColor = "accent-text" }) {
  return (
    <View className="gap-1">
      {lines.map((line, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="pt-px">
            <Icon name={icon} size={18} color={iconColor} />
          </View>
          <Text variant="label" weight="regular" color="text-secondary" className="flex-1">
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
