import { View } from "react-native";

import { Card } from "./Card";
import { Skeleton, SkeletonBlock } from "./Skeleton";

/** The loading state of a list of cards that each have a picture and text. */
export function ListSkeleton({ label, rowCount = 4 }) {
  return (
    <Skeleton label={label} className="w-full max-w-content gap-3 self-center px-4 py-2">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} className="flex-row items-center gap-3 p-2.5">
          <SkeletonBlock className="h-[76px] w-[76px]" />
          <View className="flex-1 gap-2">
            <SkeletonBlock className="h-4 w-3/4" />
            <SkeletonBlock className="h-3 w-1/2" />
            <SkeletonBlock className="h-3 w-1/3" />
          </View>
        </Card>
      ))}
    </Skeleton>
  );
}
