import { BottomSheetScrollView } from "@gorhom/bottom-sheet";
import { useRef } from "react";
import { TextInput, View } from "react-native";

// Keeps a field's hint or error above the keyboard.
const KEYBOARD_CLEARANCE = 56;

/** The scrolling content of a sheet. When the keyboard reduces its height, it scrolls the focused field into view. */
export function SheetScrollView({ isDisabled, children }) {
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);

  function handleLayout({ nativeEvent: { layout } }) {
    TextInput.State.currentlyFocusedInput()?.measureLayout(contentRef.current, (_left, top, _width, height) => {
      const y = Math.max(0, top + height + KEYBOARD_CLEARANCE - layout.height);
      scrollViewRef.current?.scrollTo({ y, animated: false });
    });
  }

  return (
    <BottomSheetScrollView ref={scrollViewRef} keyboardShouldPersistTaps="handled" onLayout={handleLayout}>
      <View ref={contentRef} collapsable={false} style={isDisabled && { pointerEvents: "none" }}>
        {children}
      </View>
    </BottomSheetScrollView>
  );
}
