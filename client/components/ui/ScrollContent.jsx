import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

// Keeps a field's hint or error above the keyboard and a FormBottomBar.
const KEYBOARD_CLEARANCE = 120;

/** The scrolling body of a form or a settings screen. It keeps the focused field above the keyboard. */
export function ScrollContent({ className = "", children }) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <View className={`w-full max-w-content grow gap-4 self-center px-4 pb-6 pt-2 ${className}`}>{children}</View>
    </KeyboardAwareScrollView>
  );
}
