import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "./Skeleton";

/** The loading state of a screen that has a ScreenIntro above cards. */
export function CardsSkeleton({ label }) {
  return (
    <Skeleton label={label} className="w-full max-w-content gap-3 self-center px-4 py-2">
      <View className="h-[60px] w-[60px] self-center rounded-full bg-border" />
      <SkeletonBlock className="h-6 w-2/3 self-center" />
      <SkeletonBlock className="mb-2 h-4 w-5/6 self-center" />
      <SkeletonBlock className="h-28" />
      <SkeletonBlock className="h-28" />
    </Skeleton>
  );
}
