import { View } from "react-native";

import { MARKUP_COLORS } from "../../config/markup";
import { Touchable } from "../ui/Touchable";

export function ColorPicker({ value, onChange }) {
  return (
    <View role="radiogroup" aria-label="Colour" className="flex-row justify-between">
      {Object.entries(MARKUP_COLORS).map(([name, { label, fill }]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={label}
          aria-checked={name === value}
          className="h-12 w-12 items-center justify-center"
          onPress={() => onChange(name)}
        >
          <View
            className={`rounded-full border-2 p-[3px] ${name === value ? "border-on-media" : "border-transparent"}`}
          >
            <View className="h-8 w-8 rounded-full" style={{ backgroundColor: fill }} />
          </View>
        </Touchable>
      ))}
    </View>
  );
}
