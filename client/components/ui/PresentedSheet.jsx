import BottomSheet from "@gorhom/bottom-sheet";
import { Portal } from "@gorhom/portal";
import { useCallback, useEffect, useEffectEvent, useId, useRef, useState } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { SheetContent } from "./SheetContent";
import { SheetBackdrop } from "./SheetProvider";
import { SheetScrollView } from "./SheetScrollView";
import { MAX_CONTENT_WIDTH } from "../../config/theme";
import { useThemeColors, useThemeScheme } from "../../hooks/useTheme";

const CLOSED_INDEX = -1;
// Not a fixed margin: during a window resize, BottomSheet ignores a new position that is 0 or equals the current one.
const MAX_HEIGHT_RATIO = 0.985;
// BottomSheet does not call onClose when it closes before it has opened, or when the keyboard interrupts its animation.
const CLOSE_TIMEOUT_MS = 600;

// The library's own background announces itself to screen readers as an adjustable control.
const SheetBackground = ({ style }) => <View style={[style, { borderTopLeftRadius: 24, borderTopRightRadius: 24 }]} />;

/** One presentation of a Sheet. It slides in when it mounts, and slides out when `isOpen` becomes false. */
export function PresentedSheet({ isOpen, onClose, title, hasUnsavedInput, children }) {
  const id = useId();
  const sheetRef = useRef(null);
  const [isClosing, setIsClosing] = useState(false);
  const [hasClosed, setHasClosed] = useState(false);
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    if (isOpen) return undefined;
    sheetRef.current?.forceClose();
    const timer = setTimeout(() => setHasClosed(true), CLOSE_TIMEOUT_MS);
    return () => clearTimeout(timer);
  }, [isOpen]);

  // A sheet that slides out while `isOpen` was closed by a swipe or a tap outside. BottomSheet's callbacks cannot test
  // this, because an animation keeps the callbacks of the render in which it started.
  const reportGestureClose = useEffectEvent(() => isOpen && onClose());
  useEffect(() => {
    if (isClosing || hasClosed) reportGestureClose();
  }, [isClosing, hasClosed]);

  const renderBackdrop = useCallback(
    (backdropProps) => <SheetBackdrop {...backdropProps} pressBehavior={hasUnsavedInput ? "none" : "close"} />,
    [hasUnsavedInput],
  );

  if (hasClosed) return null;
  return (
    <Portal>
      <BottomSheet
        key={id}
        ref={sheetRef}
        accessible={false}
        accessibilityRole="none"
        accessibilityLabel={null}
        topInset={insets.top}
        maxDynamicContentSize={Math.floor((height - insets.top) * MAX_HEIGHT_RATIO)}
        style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
        backgroundStyle={{ backgroundColor: colors.background }}
        backgroundComponent={SheetBackground}
        backdropComponent={renderBackdrop}
        handleComponent={null}
        enablePanDownToClose={!hasUnsavedInput}
        keyboardBlurBehavior="restore"
        onAnimate={(_fromIndex, toIndex) => setIsClosing(toIndex === CLOSED_INDEX)}
        onClose={() => setHasClosed(true)}
      >
        <SheetScrollView isDisabled={!isOpen}>
          <SheetContent isOpen={isOpen} scheme={scheme} title={title} onClose={onClose}>
            {children}
          </SheetContent>
        </SheetScrollView>
      </BottomSheet>
    </Portal>
  );
}
