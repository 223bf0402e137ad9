import { FlashList } from "@shopify/flash-list";
import { createContext, useContext, useRef } from "react";
import { View } from "react-native";

const ListRefContext = createContext(null);

function ListCell({ index, onLayout, ...viewProps }) {
  const listRef = useContext(ListRefContext);

  function handleLayout(event) {
    // Layout events are asynchronous. FlashList throws on one whose `index` has been removed from `data` meanwhile.
    if (listRef.current?.getLayout(index)) onLayout(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}

/** A FlashList whose `data` may shrink at any time, and that shows items added at its top. `ref` is a ref object. */
export function VirtualList({ ref, ...listProps }) {
  const ownRef = useRef(null);
  const listRef = ref ?? ownRef;
  return (
    <ListRefContext value={listRef}>
      <FlashList
        ref={listRef}
        CellRendererComponent={ListCell}
        maintainVisibleContentPosition={{ disabled: true }}
        {...listProps}
      />
    </ListRefContext>
  );
}
