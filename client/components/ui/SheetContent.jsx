import { BottomSheetTextInput } from "@gorhom/bottom-sheet";
import { memo } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { IconButton } from "./IconButton";
import { Text } from "./Text";
import { TextInputContext } from "./TextField";
import { ThemeScope } from "./ThemeScope";

const SHEET_INPUT = { Input: BottomSheetTextInput };

const isClosing = (_previousProps, { isOpen }) => !isOpen;

/** The handle, title and `children` of a sheet. While the sheet closes, it keeps the props that it had when open. */
export const SheetContent = memo(function SheetContent({ scheme, title, onClose, children }) {
  const insets = useSafeAreaInsets();
  return (
    <ThemeScope scheme={scheme}>
      <View role="dialog" aria-modal aria-label={title} className="px-5" style={{ paddingBottom: insets.bottom + 16 }}>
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
  );
}, isClosing);
