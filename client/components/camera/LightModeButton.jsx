import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const LIGHT_MODES = {
  off: { icon: "flash-off-outline", label: "Flash off" },
  auto: { icon: "flash-outline", label: "Flash auto", caption: "Auto" },
  on: { icon: "flash", label: "Flash on", caption: "On" },
  torch: { icon: "flashlight", label: "Torch on", caption: "Torch" },
};

export function LightModeButton({ lightMode, onPress }) {
  const { icon, label, caption } = LIGHT_MODES[lightMode];
  return (
    <Touchable
      aria-label={label}
      accessibilityHint="Changes the flash and the torch"
      className="h-12 w-12 items-center justify-center"
      onPress={onPress}
    >
      <Icon name={icon} size={caption ? 20 : 24} color={caption ? "accent" : "text"} />
      {caption && (
        <Text variant="badge" color="accent" allowFontScaling={false}>
          {caption}
        </Text>
      )}
    </Touchable>
  );
}
