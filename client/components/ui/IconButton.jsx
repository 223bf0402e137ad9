import { Icon } from "./Icon";
import { Touchable } from "./Touchable";

export function IconButton({ icon, label, color, size = 24, isDisabled, className = "", ...touchableProps }) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      className={`h-12 w-12 items-center justify-center rounded-full ${isDisabled ? "opacity-40" : ""} ${className}`}
      {...touchableProps}
    >
      <Icon name={icon} size={size} color={color} />
    </Touchable>
  );
}
