import { useMemo, useRef, useState } from "react";
import { View } from "react-native";

import { DayHeader } from "./DayHeader";
import { PhotoCell } from "./PhotoCell";
import { GRID_CELL_GAP, GRID_GUTTER, useGridLayout } from "../../hooks/gallery/useGridLayout";
import { useScrollRestoration } from "../../hooks/gallery/useScrollRestoration";
import { buildGalleryItems } from "../../utils/gallery/galleryItems";
import { formatCount } from "../../utils/text";
import { VirtualList } from "../ui/VirtualList";

// Up to this scroll offset, the grid counts as being at its top.
const MAX_TOP_OFFSET = 200;
const ROW_STYLE = { gap: GRID_CELL_GAP, paddingBottom: GRID_CELL_GAP, paddingHorizontal: GRID_GUTTER };

const formatPhotoCount = ({ photoCount }) => formatCount(photoCount, "photo");

/**
 * A virtualized grid of `photos` under a sticky header for each day. `selection` is a result of usePhotoSelection.
 * `formatDayDetail({ localDate, photoCount, photos })` returns the text at the right of a header. `scrollPositionRef`
 * keeps the scroll position after the grid unmounts. `renderScrolledOverlay(scrollToTop)` is rendered while the grid is
 * away from its top, and `onReturnToTop` is called when that ends. Other props go to the list.
 */
export function PhotoGrid({
  photos,
  dayCounts,
  selection,
  maxWidth,
  scrollPositionRef,
  formatDayDetail = formatPhotoCount,
  renderScrolledOverlay,
  onReturnToTop,
  onPhotoPress,
  ...listProps
}) {
  const ownPositionRef = useRef(null);
  const scrollProps = useScrollRestoration(scrollPositionRef ?? ownPositionRef);
  // A covered screen can lose its layout. The list would then measure every row as empty and mount them all.
  const [hasLayout, setHasLayout] = useState(true);
  const [isScrolled, setIsScrolled] = useState(false);
  const { columnCount, cellSize } = useGridLayout(maxWidth);
  const items = useMemo(() => buildGalleryItems({ photos, dayCounts, columnCount }), [photos, dayCounts, columnCount]);
  const headerIndices = useMemo(() => items.flatMap((item, index) => (item.type === "header" ? index : [])), [items]);

  const scrollToTop = () => scrollProps.ref.current.scrollToOffset({ offset: 0, animated: false });

  function handleScroll(event) {
    scrollProps.onScroll(event);
    const isAtTop = event.nativeEvent.contentOffset.y <= MAX_TOP_OFFSET;
    if (isScrolled && isAtTop) onReturnToTop?.();
    setIsScrolled(!isAtTop);
  }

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
    <View
      className="w-full flex-1 self-center"
      style={{ maxWidth }}
      onLayout={({ nativeEvent }) => setHasLayout(nativeEvent.layout.width > 0)}
    >
      {hasLayout && (
        <VirtualList
          data={items}
          renderItem={renderItem}
          keyExtractor={(item) => item.key}
          getItemType={(item) => item.type}
          stickyHeaderIndices={headerIndices}
          contentContainerStyle={{ paddingBottom: GRID_GUTTER }}
          {...scrollProps}
          onScroll={handleScroll}
          {...listProps}
        />
      )}
      {isScrolled && renderScrolledOverlay?.(scrollToTop)}
    </View>
  );
}
