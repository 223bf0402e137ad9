import { View } from "react-native";

import { RowGroup } from "../ui/RowGroup";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

export function MembersSkeleton() {
  return (
    <Skeleton label="Loading members" className="w-full max-w-content self-center p-4">
      <RowGroup>
        {Array.from({ length: 3 }, (_, index) => (
          <View key={index} className="flex-row items-center gap-3 p-3">
            <View className="h-10 w-10 rounded-full bg-border" />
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
