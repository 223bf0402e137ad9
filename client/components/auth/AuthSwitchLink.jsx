import { View } from "react-native";

import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

export function AuthSwitchLink({ question, label, onPress }) {
  return (
    <View className="flex-row flex-wrap items-center justify-center gap-x-1.5">
      <Text color="muted">{question}</Text>
      <Button role="link" variant="link" label={label} isCompact onPress={onPress} />
    </View>
  );
}
