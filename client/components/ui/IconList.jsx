import { useWindowDimensions, View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { MAX_FONT_SCALE, TEXT_VARIANTS } from "../../config/theme";

/** Lines of text, each after the same icon. */
export function IconList({ lines, icon = "checkmark", iconColor = "accent-text", maxFontScale = MAX_FONT_SCALE }) {
  const lineHeight = TEXT_VARIANTS.label.lineHeight * Math.min(useWindowDimensions().fontScale, maxFontScale);
  return (
    <View className="gap-1">
      {lines.map((line, index) => (
        <View key={index} className="flex-row gap-2">
          <View className="justify-center" style={{ height: lineHeight }}>
            <Icon name={icon} size={18} color={iconColor} />
          </View>
          <Text
            variant="label"
            weight="regular"
            color="text-secondary"
            maxFontSizeMultiplier={maxFontScale}
            className="flex-1"
          >
            {line}
          </Text>
        </View>
      ))}
    </View>
  );
}
