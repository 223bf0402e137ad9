import { useIsFocused } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { Screen } from "./Screen";
import { ThemeScope } from "../ui/ThemeScope";

/** A Screen that is dark in both themes. */
export function DarkScreen({ children }) {
  const isFocused = useIsFocused();
  return (
    <ThemeScope scheme="dark" className="flex-1">
      {isFocused && <StatusBar style="light" />}
      <Screen className="bg-media">{children}</Screen>
    </ThemeScope>
  );
}
