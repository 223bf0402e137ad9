import { useIsFocused, useNavigation } from "expo-router";
import { useLayoutEffect } from "react";

/** Hides the tab bar while `isHidden` and the calling screen, which is inside a tab, is focused. */
export function useHiddenTabBar(isHidden) {
  const tabNavigation = useNavigation("/(app)/(tabs)");
  const isFocused = useIsFocused();

  useLayoutEffect(() => {
    if (!isHidden || !isFocused) return undefined;
    tabNavigation.setOptions({ tabBarStyle: { display: "none" } });
    return () => tabNavigation.setOptions({ tabBarStyle: undefined });
  }, [isFocused, isHidden, tabNavigation]);
}
