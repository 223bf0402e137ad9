import { View } from "react-native";

import { Icon } from "../ui/Icon";

/** The circle of a checkbox. `className` styles its unselected state. */
export function SelectionMark({ isSelected, className = "border-input-border bg-transparent" }) {
  return (
    <View
      className={`h-6 w-6 items-center justify-center rounded-full border-2 ${isSelected ? "border-accent bg-accent" : className}`}
    >
      {isSelected && <Icon name="checkmark" size={16} color="on-accent" />}
    </View>
  );
}
