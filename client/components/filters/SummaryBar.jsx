import { View } from "react-native";

import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** The bar does not scroll with the photos, so large text is limited to leave room for them. */
export const SummaryText = (textProps) => (
  <Text variant="label" weight="semibold" color="accent-text" maxFontSizeMultiplier={1.4} {...textProps} />
);

/** The bar above filtered photos or search results. Its `children` are SummaryTexts and controls. */
export function SummaryBar({ className = "", children, ...viewProps }) {
  return (
    <View className={`min-h-10 flex-row items-center gap-2 rounded-lg bg-accent-tint px-3 ${className}`} {...viewProps}>
      <Icon name="funnel-outline" size={16} color="accent-text" />
      {children}
    </View>
  );
}
