import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { DayHeader } from "./DayHeader";
import { PhotoCell } from "./PhotoCell";
import { GRID_CELL_GAP, GRID_GUTTER, useGridLayout } from "../../hooks/useGridLayout";
import { useScrollRestoration } from "../../hooks/useScrollRestoration";
import { buildGalleryItems } from "../../utils/galleryItems";
import { formatCount } from "../../utils/text";
import { VirtualList } from "../ui/VirtualList";

const ROW_STYLE = { gap: GRID_CELL_GAP, paddingBottom: GRID_CELL_GAP, paddingHorizontal: GRID_GUTTER };

const formatPhotoCount = ({ photoCount }) => formatCount(photoCount, "photo");

/**
 * A virtualized grid of `photos` under a sticky header for each day. `selection` is a result of usePhotoSelection.
 * `formatDayDetail({ localDate, photoCount, photos })` returns the text at the right of a header. `scrollPositionRef`
 * keeps the scroll position after the grid unmounts. Other props go to the list.
 */
export function PhotoGrid({
  photos,
  dayCounts,
  selection,
  scrollPositionRef,
  formatDayDetail = formatPhotoCount,
  onPhotoPress,
  ...listProps
}) {
  const ownPositionRef = useRef(null);
  const scrollProps = useScrollRestoration(scrollPositionRef ?? ownPositionRef);
  // A covered screen can lose its layout. The list would then measure every row as empty and mount them all.
  const [hasLayout, setHasLayout] = useState(true);
  const { columnCount, cellSize } = useGridLayout();
  const items = useMemo(() => buildGalleryItems({ photos, dayCounts, columnCount }), [photos, dayCounts, columnCount]);
  const headerIndices = useMemo(() => items.flatMap((item, index) => (item.type === "header" ? index : [])), [items]);

  function renderItem({ item }) {
    if (item.type === "header") {
      return <DayHeader localDate={item.localDate} detail={formatDayDetail(item)} selection={selection} />;
    }
    return (
      <View className="flex-row" style={ROW_STYLE}>
        {item.photos.map((photo, columnIndex) => (
          // With the column as the key, the list can recycle a row's cells for other photos.
          <PhotoCell key={columnIndex} photo={photo} size={cellSize} selection={selection} onPress={onPhotoPress} />
        ))}
      </View>
    );
  }

  return (
    <View className="flex-1" onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.width > 0)}>
      {hasLayout && (
        <VirtualList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          stickyHeaderIndices={headerIndices}
          contentContainerStyle={{ paddingBottom: GRID_GUTTER }}
          {...scrollProps}
          {...listProps}
        />
      )}
    </View>
  );
}
