import { View } from "react-native";

import { IconCircle } from "./IconCircle";
import { Text } from "./Text";

/** The centered icon, title and message at the top of a screen's content. */
export function ScreenIntro({ icon, title, message }) {
  return (
    <View className="items-center">
      <IconCircle icon={icon} size={60} />
      <Text role="heading" variant="title" className="mt-2.5 text-center">
        {title}
      </Text>
      <Text color="text-secondary" className="mt-1 text-center">
        {message}
      </Text>
    </View>
  );
}
