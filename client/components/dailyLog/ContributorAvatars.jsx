import { View } from "react-native";

import { Avatar } from "../ui/Avatar";
import { Text } from "../ui/Text";

const MAX_AVATAR_COUNT = 3;

/** Overlapping avatars. They are decorative: `names` must also be in a label or in text. */
export function ContributorAvatars({ names }) {
  const hiddenCount = names.length - MAX_AVATAR_COUNT;
  return (
    <View aria-hidden className="flex-row items-center pl-1">
      {names.slice(0, MAX_AVATAR_COUNT).map((name, index) => (
        <View key={index} className="-ml-1.5 rounded-full border-2 border-surface">
          <Avatar name={name} size={28} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <Text variant="badge" color="text-secondary" className="pl-1">
          +{hiddenCount}
        </Text>
      )}
    </View>
  );
}
