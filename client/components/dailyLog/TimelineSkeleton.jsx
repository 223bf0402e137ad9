import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const ENTRY_COUNT = 3;

export function TimelineSkeleton() {
  return (
    <Skeleton label="Loading the day" className="w-full max-w-content gap-5 self-center px-4 pt-2">
      <SkeletonBlock className="h-24" />
      {Array.from({ length: ENTRY_COUNT }, (_, index) => (
        <View key={index} className="flex-row gap-3">
          <View className="h-8 w-8 rounded-full bg-border" />
          <View className="flex-1 gap-2 pt-2">
            <SkeletonBlock className="h-4 w-2/3" />
            <SkeletonBlock className="h-4" />
          </View>
          <SkeletonBlock className="h-24 w-24" />
        </View>
      ))}
    </Skeleton>
  );
}
