import { View } from "react-native";

import { Icon } from "./Icon";
import { Spinner } from "./Spinner";
import { Text } from "./Text";
import { Touchable } from "./Touchable";
import { MAX_CONTROL_FONT_SCALE } from "../../config/theme";

const VARIANTS = {
  primary: { className: "bg-accent", color: "on-accent" },
  secondary: { className: "bg-control", color: "text" },
  outline: { className: "border border-input-border", color: "text" },
  link: { className: "", color: "accent-text" },
  destructive: { className: "bg-destructive", color: "on-destructive" },
};

// A translucent accent is brown on the dark background, so a disabled primary button is gray.
const DISABLED_PRIMARY = { className: "bg-border", color: "text" };

function getShapeClassName({ variant, isCompact }) {
  if (variant === "link") return "";
  return isCompact ? "min-h-10 rounded-3xl px-4 py-1" : "min-h-[52px] rounded-lg px-4 py-2";
}

/** A compact button is a pill. While `isLoading`, the button shows progress and ignores presses. */
export function Button({
  label,
  icon,
  variant = "primary",
  isCompact,
  isLoading,
  isDisabled,
  className = "",
  ...touchableProps
}) {
  const { className: variantClassName, color } =
    isDisabled && variant === "primary" ? DISABLED_PRIMARY : VARIANTS[variant];
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isLoading || isDisabled}
      className={`min-h-12 justify-center ${className}`}
      {...touchableProps}
    >
      <View
        className={`flex-row items-center justify-center gap-2 ${getShapeClassName({ variant, isCompact })} ${variantClassName} ${isDisabled ? "opacity-50" : ""}`}
      >
        {isLoading ? <Spinner color={color} /> : icon && <Icon name={icon} size={isCompact ? 18 : 20} color={color} />}
        <Text
          variant={isCompact ? "label" : "cardTitle"}
          weight="semibold"
          color={color}
          maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
          className="shrink text-center"
        >
          {label}
        </Text>
      </View>
    </Touchable>
  );
}
