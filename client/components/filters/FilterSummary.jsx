import { View } from "react-native";

import { formatCount } from "../../utils/text";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

/** How many photos the filters match. `photoCount` is undefined while it loads. */
export function FilterSummary({ photoCount, isOfflineResult, onClear }) {
  const suffix = isOfflineResult ? "on this phone" : "found";
  return (
    <View className="mx-4 mt-1 min-h-12 flex-row items-center gap-2 rounded-lg bg-accent-tint px-3">
      <Icon name="funnel-outline" size={16} color="accent-text" />
      <Text role="status" variant="label" weight="semibold" className="flex-1">
        {photoCount === undefined ? "Counting photos…" : `${formatCount(photoCount, "photo")} ${suffix}`}
      </Text>
      {onClear && <Button label="Clear filters" variant="link" isCompact onPress={onClear} />}
    </View>
  );
}
