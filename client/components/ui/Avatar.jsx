import { View } from "react-native";

import { Text } from "./Text";
import { TONES } from "./tones";
import { getInitials } from "../../utils/text";

const AVATAR_TONES = ["success", "violet", "accent", "info"];

function getAvatarTone(name) {
  const codePointSum = [...name].reduce((sum, character) => sum + character.codePointAt(0), 0);
  return AVATAR_TONES[codePointSum % AVATAR_TONES.length];
}

/** A person's initials. It is decorative: the name must also be in a label or in text. */
export function Avatar({ name, size = 40, tone = getAvatarTone(name) }) {
  const { className, color } = TONES[tone];
  const fontSize = Math.max(10, size * 0.36);
  return (
    <View
      aria-hidden
      className={`items-center justify-center rounded-full ${className}`}
      style={{ width: size, height: size }}
    >
      <Text weight="bold" color={color} allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.3 }}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
