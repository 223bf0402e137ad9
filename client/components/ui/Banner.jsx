import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { useIsLargeText } from "../../hooks/useIsLargeText";

/** An inline message. `action` is `{ label, onPress }`; it is beside the message, or under it with large text. */
export function Banner({ message, tone = "danger", icon = "alert-circle", action, isAnnounced = tone === "danger" }) {
  const { className, color } = TONES[tone];
  const isLargeText = useIsLargeText();
  useAnnouncement(isAnnounced && message);
  return (
    <View role="alert" className={`rounded-lg px-3.5 ${isLargeText ? "" : "flex-row gap-2.5"} ${className}`}>
      <View className={`min-h-12 flex-row items-center gap-2.5 ${isLargeText ? "" : "flex-1"}`}>
        <Icon name={icon} color={color} />
        <Text variant="label" color={color} className="flex-1 py-2.5">
          {message}
        </Text>
      </View>
      {action && (
        <Touchable
          className={`min-h-12 min-w-12 items-end justify-center ${isLargeText ? "-mt-2 mb-1 self-end" : ""}`}
          onPress={action.onPress}
        >
          <Text variant="label" weight="bold" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
