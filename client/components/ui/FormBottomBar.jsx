import { KeyboardStickyView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BottomBar } from "./BottomBar";
import { useThemeColors } from "../../hooks/useTheme";

/** A BottomBar that rises with the keyboard. It follows a ScrollContent, on a screen without the tab bar. */
export function FormBottomBar({ children }) {
  const insets = useSafeAreaInsets();
  const colors = useThemeColors();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }} style={{ backgroundColor: colors.background }}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
}
