import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const ROW_COUNT = 3;

export function GallerySkeleton() {
  return (
    <Skeleton label="Loading photos" className="max-w-content gap-1 px-4">
      <SkeletonBlock className="mb-2 mt-4 h-4 w-24" />
      {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
        <View key={rowIndex} className="flex-row gap-1">
          <SkeletonBlock className="aspect-square flex-1" />
          <SkeletonBlock className="aspect-square flex-1" />
          <SkeletonBlock className="aspect-square flex-1" />
        </View>
      ))}
    </Skeleton>
  );
}
