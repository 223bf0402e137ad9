import { View } from "react-native";

import { Card } from "../ui/Card";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const CARD_COUNT = 3;

export function DailyLogSkeleton() {
  return (
    <Skeleton label="Loading the daily log" className="w-full max-w-content gap-3 self-center px-4 pt-3">
      {Array.from({ length: CARD_COUNT }, (_, index) => (
        <Card key={index} className="gap-2 p-3">
          <SkeletonBlock className="h-4 w-1/3" />
          <SkeletonBlock className="h-3 w-1/2" />
          <View className="mt-1 flex-row gap-1">
            <SkeletonBlock className="aspect-square flex-1" />
            <SkeletonBlock className="aspect-square flex-1" />
            <SkeletonBlock className="aspect-square flex-1" />
            <SkeletonBlock className="aspect-square flex-1" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
