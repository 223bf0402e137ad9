import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const ENTRY_COUNT = 2;

export function TimelineSkeleton() {
  return (
    <Skeleton label="Loading the day" className="w-full max-w-content gap-5 self-center px-4 pt-2">
      <SkeletonBlock className="h-16" />
      {Array.from({ length: ENTRY_COUNT }, (_, index) => (
        <View key={index} className="gap-2 pl-11">
          <SkeletonBlock className="h-4 w-1/2" />
          <SkeletonBlock className="h-24 w-24" />
        </View>
      ))}
    </Skeleton>
  );
}
