import { View } from "react-native";

import { useGoBack } from "../../hooks/useGoBack";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

/** The header of a pushed screen. `children` are its actions. `onBack` replaces navigating back. */
export function ScreenHeader({ title, subtitle, onBack, children }) {
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center px-1 py-1">
      <IconButton icon="chevron-back" label="Back" onPress={onBack ?? goBack} />
      <View className="flex-1 pr-3">
        {Boolean(title) && (
          <Text role="heading" variant="header" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {title}
          </Text>
        )}
        {Boolean(subtitle) && (
          <Text variant="secondary" color="muted" numberOfLines={1} maxFontSizeMultiplier={1.4}>
            {subtitle}
          </Text>
        )}
      </View>
      {children}
    </View>
  );
}
