import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { TONES } from "./tones";
import { Touchable } from "./Touchable";
import { useAnnouncement } from "../../hooks/useAnnouncement";

/** An inline message. `action` is `{ label, onPress }`. */
export function Banner({ message, tone = "danger", icon = "alert-circle", action, isAnnounced = tone === "danger" }) {
  const { className, color } = TONES[tone];
  useAnnouncement(isAnnounced && message);
  return (
    <View role="alert" className={`min-h-12 flex-row items-center gap-2.5 rounded-lg px-3.5 ${className}`}>
      <Icon name={icon} color={color} />
      <Text variant="label" color={color} className="flex-1 py-2.5">
        {message}
      </Text>
      {action && (
        <Touchable className="min-h-12 min-w-12 items-end justify-center" onPress={action.onPress}>
          <Text variant="label" weight="bold" color={color} className="underline">
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
