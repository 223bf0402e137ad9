import { useCallback, useState } from "react";
import { Gesture } from "react-native-gesture-handler";
import ReorderableList from "react-native-reorderable-list";

import { ReportItemCard } from "./ReportItemCard";
import { ReportItemSheet } from "./ReportItemSheet";
import { MAX_CONTENT_WIDTH } from "../../config/theme";
import { useDraftActions } from "../../hooks/reports/useReportDrafts";

const CONTENT_STYLE = { width: "100%", maxWidth: MAX_CONTENT_WIDTH, alignSelf: "center", paddingBottom: 8 };
const OPAQUE_CELL = { opacity: 1 };
// iOS starts its back gesture in this strip at the left edge.
const BACK_GESTURE_WIDTH = 24;

/** The draft's items, reorderable by dragging, below `header`. */
export function ReportItemList({ ref, draft, unavailablePhotoIds, header }) {
  const { moveItem } = useDraftActions();
  const [panGesture] = useState(() => Gesture.Pan().hitSlop({ left: -BACK_GESTURE_WIDTH }));
  // The item stays set while its sheet closes.
  const [sheet, setSheet] = useState(null);
  const handleItemPress = useCallback((item) => setSheet({ item, isOpen: true }), []);

  const renderItem = ({ item, index }) => (
    <ReportItemCard
      item={item}
      index={index}
      isUnavailable={unavailablePhotoIds.includes(item.photoId)}
      onPress={handleItemPress}
    />
  );

  return (
    <>
      <ReorderableList
        ref={ref}
        data={draft.items}
        renderItem={renderItem}
        keyExtractor={(item) => item.key}
        ListHeaderComponent={header}
        style={{ flex: 1 }}
        contentContainerStyle={CONTENT_STYLE}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        panGesture={panGesture}
        cellAnimations={OPAQUE_CELL}
        shouldUpdateActiveItem
        onReorder={({ from, to }) => moveItem(draft.id, draft.items[from], to)}
      />
      {sheet && (
        <ReportItemSheet
          key={sheet.item.key}
          draft={draft}
          {...sheet}
          onClose={() => setSheet({ ...sheet, isOpen: false })}
        />
      )}
    </>
  );
}
