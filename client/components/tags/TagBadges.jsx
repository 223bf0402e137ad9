import { View } from "react-native";

import { Badge } from "../ui/Badge";

/** `children` follow the last tag. With `isSingleLine`, the tags that do not fit on the first line are clipped. */
export function TagBadges({ tags, tone, isSingleLine, children }) {
  return (
    <View className={`flex-row flex-wrap gap-1.5 ${isSingleLine ? "h-6 overflow-hidden" : ""}`}>
      {tags.map((tag) => (
        <View key={tag} className="max-w-full">
          <Badge label={tag} tone={tone} />
        </View>
      ))}
      {children}
    </View>
  );
}
