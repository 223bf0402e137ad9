import { View } from "react-native";

import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

export function DriveRowsSkeleton({ label }) {
  return (
    <Skeleton label={label} className="w-full max-w-content self-center px-4">
      {Array.from({ length: 4 }, (_, index) => (
        <View key={index} className="h-14 flex-row items-center gap-3">
          <SkeletonBlock className="h-9 w-9" />
          <SkeletonBlock className={index % 2 === 0 ? "h-4 w-1/2" : "h-4 w-1/3"} />
        </View>
      ))}
    </Skeleton>
  );
}
