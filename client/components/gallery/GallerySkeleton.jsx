import { View } from "react-native";

import { useGridLayout } from "../../hooks/gallery/useGridLayout";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";

const ROW_COUNT = 3;

/** The loading state of a PhotoGrid that has the same `maxWidth`. */
export function GallerySkeleton({ maxWidth }) {
  const { columnCount } = useGridLayout(maxWidth);
  return (
    <View className="w-full self-center" style={{ maxWidth }}>
      <Skeleton label="Loading photos" className="gap-1 px-4">
        <SkeletonBlock className="mb-3 mt-4 h-4 w-24" />
        {Array.from({ length: ROW_COUNT }, (_, rowIndex) => (
          <View key={rowIndex} className="flex-row gap-1">
            {Array.from({ length: columnCount }, (_, columnIndex) => (
              <SkeletonBlock key={columnIndex} className="aspect-square flex-1" />
            ))}
          </View>
        ))}
      </Skeleton>
    </View>
  );
}
