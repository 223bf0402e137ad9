import { View } from "react-native";

import { Badge } from "../ui/Badge";

export function TagBadges({ tags }) {
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {tags.map((tag) => (
        <View key={tag} className="max-w-full">
          <Badge label={tag} />
        </View>
      ))}
    </View>
  );
}
