import { FlashList } from "@shopify/flash-list";
import { useMemo } from "react";
import { useWindowDimensions, View } from "react-native";

import { PhotoCell } from "./PhotoCell";
import { formatDayLabel } from "../../utils/dates";
import { buildGalleryItems } from "../../utils/galleryItems";
import { formatCount } from "../../utils/text";
import { Text } from "../ui/Text";

const GUTTER = 16;
const CELL_GAP = 4;
const MIN_COLUMN_COUNT = 3;
const MAX_CELL_SIZE = 180;

function DayHeader({ localDate, photoCount }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3 bg-background px-4 pb-2 pt-3">
      <Text role="heading" variant="cardTitle">
        {formatDayLabel(localDate)}
      </Text>
      <Text variant="secondary" color="muted">
        {formatCount(photoCount, "photo")}
      </Text>
    </View>
  );
}

/** A virtualized grid of `photos` under a header for each day. Other props go to the list. */
export function PhotoGrid({ photos, dayCounts, onPhotoPress, ...listProps }) {
  const gridWidth = useWindowDimensions().width - 2 * GUTTER;
  const columnCount = Math.max(MIN_COLUMN_COUNT, Math.ceil(gridWidth / MAX_CELL_SIZE));
  const cellSize = (gridWidth - CELL_GAP * (columnCount - 1)) / columnCount;
  const items = useMemo(() => buildGalleryItems({ photos, dayCounts, columnCount }), [photos, dayCounts, columnCount]);

  function renderItem({ item }) {
    if (item.type === "header") return <DayHeader localDate={item.localDate} photoCount={item.photoCount} />;
    return (
      <View className="flex-row" style={{ gap: CELL_GAP, paddingBottom: CELL_GAP, paddingHorizontal: GUTTER }}>
        {item.photos.map((photo, columnIndex) => (
          // With the column as the key, the list can recycle a row's cells for other photos.
          <PhotoCell key={columnIndex} photo={photo} size={cellSize} onPress={onPhotoPress} />
        ))}
      </View>
    );
  }

  return (
    <FlashList
      data={items}
      renderItem={renderItem}
      keyExtractor={(item) => item.key}
      getItemType={(item) => item.type}
      maintainVisibleContentPosition={{ disabled: true }}
      contentContainerStyle={{ paddingBottom: GUTTER }}
      {...listProps}
    />
  );
}
