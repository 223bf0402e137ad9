import { View } from "react-native";

import { RowGroup } from "./RowGroup";
import { Skeleton, SkeletonBlock } from "./Skeleton";

/** The loading state of a heading and a RowGroup whose rows each have an icon, or an avatar, and two lines of text. */
export function RowsSkeleton({ label, hasAvatars }) {
  return (
    <Skeleton label={label} className="w-full max-w-content gap-2 self-center px-4 pt-2">
      <SkeletonBlock className="my-4 h-4 w-28" />
      <RowGroup>
        {Array.from({ length: 4 }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3">
            <View className={`h-10 w-10 bg-border ${hasAvatars ? "rounded-full" : "rounded-lg"}`} />
            <View className="flex-1 gap-2">
              <SkeletonBlock className="h-4 w-1/2" />
              <SkeletonBlock className="h-3 w-1/4" />
            </View>
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
