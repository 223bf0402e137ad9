import { View } from "react-native";

import { IconButton } from "./IconButton";
import { Text } from "./Text";

/** Chooses an integer from `minimum` to `maximum`. `pluralNoun` names what it counts: "seats". */
export function Stepper({ pluralNoun, value, minimum, maximum, onChange }) {
  return (
    <View className="flex-row items-center rounded-xl bg-control">
      <IconButton
        icon="remove"
        size={20}
        label={`Fewer ${pluralNoun}`}
        isDisabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <View className="min-h-10 min-w-12 items-center justify-center rounded-lg border border-border bg-control-selected px-2">
        <Text variant="cardTitle" aria-live="polite">
          {value}
        </Text>
      </View>
      <IconButton
        icon="add"
        size={20}
        label={`More ${pluralNoun}`}
        isDisabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}
