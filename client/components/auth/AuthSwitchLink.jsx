import { View } from "react-native";

import { MAX_CONTROL_FONT_SCALE } from "../../config/theme";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function AuthSwitchLink({ question, label, onPress }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text variant="label" weight="regular" color="muted" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
        {question}
      </Text>
      <Button role="link" variant="link" label={label} isCompact onPress={onPress} />
    </View>
  );
}
