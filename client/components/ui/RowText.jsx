import { Children } from "react";
import { View } from "react-native";

import { Text } from "./Text";
import { useIsLargeText } from "../../hooks/useIsLargeText";

const EMAIL_TEXT_PROPS = { numberOfLines: 1, ellipsizeMode: "middle", maxFontSizeMultiplier: 1.35 };

// An email address has no space to wrap at, so it would break inside a word.
const getWrappingProps = (text) => /^\S+@\S+$/.test(text) && EMAIL_TEXT_PROPS;

/**
 * The label and optional second line of a row. It takes the row's free width. `accessory`, such as a badge, is beside
 * the text, or under it with large text.
 */
export function RowText({ label, description, accessory }) {
  const isLargeText = useIsLargeText();
  return (
    <View className={`flex-1 ${isLargeText ? "gap-1.5" : "flex-row items-center gap-3"}`}>
      <View className={isLargeText ? "" : "flex-1"}>
        <Text weight="semibold" {...getWrappingProps(label)}>
          {label}
        </Text>
        {Boolean(description) && (
          <Text variant="secondary" color="text-secondary" {...getWrappingProps(description)}>
            {description}
          </Text>
        )}
      </View>
      {Children.toArray(accessory).length > 0 && <View className="flex-row items-center gap-3">{accessory}</View>}
    </View>
  );
}
