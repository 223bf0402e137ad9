import { BottomSheetBackdrop, BottomSheetModal, BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { useCallback, useEffect, useRef } from "react";
import { Keyboard, useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { SheetContainer } from "./SheetProvider";
import { SheetScrollView } from "./SheetScrollView";
import { Text } from "./Text";
import { TextInputContext } from "./TextField";
import { ThemeScope } from "./ThemeScope";
import { MAX_CONTENT_WIDTH } from "../../config/theme";
import { useBackButton } from "../../hooks/useBackButton";
import { useThemeColors, useThemeScheme } from "../../hooks/useTheme";

const SHEET_INPUT = { Input: BottomSheetTextInput };

// The library's own background announces itself to screen readers as an adjustable control.
const SheetBackground = ({ style }) => <View style={[style, { borderTopLeftRadius: 24, borderTopRightRadius: 24 }]} />;

/**
 * A bottom sheet that fits its content. The content mounts on each opening, near the root of the app, so it cannot read
 * a context that the screen provides. While `hasUnsavedInput`, a swipe or a tap outside does not close the sheet.
 */
export function Sheet({ isOpen, onClose, title, hasUnsavedInput = false, children }) {
  const modalRef = useRef(null);
  const isPresentedRef = useRef(false);
  const isDismissRequestedRef = useRef(false);
  const scheme = useThemeScheme();
  const colors = useThemeColors();
  const insets = useSafeAreaInsets();
  const { width } = useWindowDimensions();

  useBackButton(isOpen, onClose);

  useEffect(() => {
    // dismiss() on a modal that is not presented makes its next present() do nothing.
    if (isOpen === isPresentedRef.current) return;
    isPresentedRef.current = isOpen;
    Keyboard.dismiss();
    isDismissRequestedRef.current ||= !isOpen;
    if (isOpen) modalRef.current.present();
    else modalRef.current.dismiss();
  }, [isOpen]);

  function handleDismiss() {
    const wasRequested = isDismissRequestedRef.current;
    isDismissRequestedRef.current = false;
    if (!isPresentedRef.current) return;
    if (wasRequested) {
      // `isOpen` became true again during the closing animation, which ignores present().
      modalRef.current?.present();
    } else {
      isPresentedRef.current = false;
      onClose();
    }
  }

  const renderBackdrop = useCallback(
    (backdropProps) => (
      <BottomSheetBackdrop
        {...backdropProps}
        accessible={false}
        appearsOnIndex={0}
        disappearsOnIndex={-1}
        opacity={0.6}
        pressBehavior={hasUnsavedInput ? "none" : "close"}
      />
    ),
    [hasUnsavedInput],
  );

  return (
    <BottomSheetModal
      ref={modalRef}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      stackBehavior="push"
      topInset={insets.top + 12}
      style={{ marginHorizontal: Math.max(0, (width - MAX_CONTENT_WIDTH) / 2) }}
      backgroundStyle={{ backgroundColor: colors.background }}
      backgroundComponent={SheetBackground}
      backdropComponent={renderBackdrop}
      containerComponent={SheetContainer}
      handleComponent={null}
      enablePanDownToClose={!hasUnsavedInput}
      keyboardBlurBehavior="restore"
      onDismiss={handleDismiss}
    >
      <SheetScrollView>
        <ThemeScope scheme={scheme}>
          <View
            role="dialog"
            aria-modal
            aria-label={title}
            className="px-5"
            style={{ paddingBottom: insets.bottom + 16 }}
          >
            <View className="mt-2.5 h-1 w-10 self-center rounded-full bg-input-border opacity-50" />
            <View className="mb-1 flex-row items-start">
              <Text role="heading" variant="header" className="flex-1 self-center py-2">
                {title}
              </Text>
              <IconButton icon="close" label="Close" color="muted" className="-mr-3" onPress={onClose} />
            </View>
            <TextInputContext value={SHEET_INPUT}>
              <View className="gap-4">{children}</View>
            </TextInputContext>
          </View>
        </ThemeScope>
      </SheetScrollView>
    </BottomSheetModal>
  );
}
