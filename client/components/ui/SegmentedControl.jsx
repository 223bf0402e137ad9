import { View } from "react-native";

import { Icon } from "./Icon";
import { Text } from "./Text";
import { Touchable } from "./Touchable";

/** `options` are `{ value, label, icon?, iconSize? }`. An option with an icon shows the icon instead of its label. */
export function SegmentedControl({ label, options, value, onChange }) {
  return (
    <View role="radiogroup" aria-label={label} className="flex-row px-0.5">
      <View className="absolute inset-x-0 inset-y-1 rounded-[10px] bg-control" />
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? "text" : "text-secondary";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            className="min-h-12 min-w-12 py-1.5"
            onPress={() => onChange(option.value)}
          >
            <View
              className={`min-h-9 items-center justify-center rounded-lg border px-2.5 ${isSelected ? "border-border bg-control-selected" : "border-transparent bg-transparent"}`}
            >
              {option.icon ? (
                <Icon name={option.icon} size={option.iconSize ?? 18} color={color} />
              ) : (
                <Text variant="label" weight="semibold" color={color}>
                  {option.label}
                </Text>
              )}
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}
