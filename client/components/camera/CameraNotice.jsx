import { View } from "react-native";

import { OVERLAY_MAX_FONT_SCALE } from "./overlayText";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { TONES } from "../ui/tones";
import { Touchable } from "../ui/Touchable";

/** A warning that covers as little of the viewfinder as it can. `action` is `{ label, onPress }`. */
export function CameraNotice({ icon, message, action }) {
  const { className, color } = TONES.warning;
  const textProps = { variant: "secondary", color, maxFontSizeMultiplier: OVERLAY_MAX_FONT_SCALE };
  return (
    <View role="alert" className={`max-w-full flex-row items-center gap-2 self-start rounded-lg px-3 ${className}`}>
      <Icon name={icon} size={16} color={color} />
      <Text weight="medium" className="shrink py-2" {...textProps}>
        {message}
      </Text>
      {action && (
        <Touchable className="min-h-12 min-w-12 items-end justify-center" onPress={action.onPress}>
          <Text weight="bold" className="underline" {...textProps}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}
