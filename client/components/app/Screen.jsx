import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

/** The root view of a route, inside the safe area. Above the tab bar, the bottom inset belongs to the tab bar. */
export function Screen({ hasTabBar, className = "bg-background", children }) {
  const { top, bottom, left, right } = useSafeAreaInsets();
  return (
    <View
      className={`flex-1 ${className}`}
      style={{ paddingTop: top, paddingBottom: hasTabBar ? 0 : bottom, paddingLeft: left, paddingRight: right }}
    >
      {children}
    </View>
  );
}
