import { View } from "react-native";

import { Text } from "./Text";

const MAX_DISPLAYED_COUNT = 99;

/** A count over the corner of a control, positioned by `className`. The control's label must include the count. */
export function CountBadge({ count, className }) {
  if (!count) return null;
  return (
    <View
      aria-hidden
      className={`absolute h-[22px] min-w-[22px] items-center justify-center rounded-full border-2 border-background bg-accent px-1 ${className}`}
    >
      <Text variant="badge" weight="bold" color="on-accent" allowFontScaling={false}>
        {count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : count}
      </Text>
    </View>
  );
}
