import { View } from "react-native";

/** The bar at the bottom of a screen that holds its main action. */
export function BottomBar({ children }) {
  return (
    <View className="border-t border-border">
      <View className="w-full max-w-content gap-2 self-center px-4 py-3">{children}</View>
    </View>
  );
}
