import { useRef } from "react";

/**
 * The props of a FlashList that saves its scroll position in `positionRef` and returns to it when it mounts again.
 * The position is relative to an item, because a new list only estimates the heights of the items above.
 */
export function useScrollRestoration(positionRef) {
  const listRef = useRef(null);

  function savePosition({ nativeEvent }) {
    // The last scroll event can arrive after the list has unmounted.
    if (!listRef.current) return;
    const index = listRef.current.getFirstVisibleIndex();
    const layout = listRef.current.getLayout(index);
    if (layout) positionRef.current = { index, viewOffset: nativeEvent.contentOffset.y - layout.y };
  }

  function restorePosition() {
    if (positionRef.current) listRef.current.scrollToIndex({ ...positionRef.current, animated: false });
  }

  return { ref: listRef, onScroll: savePosition, onLoad: restorePosition };
}
