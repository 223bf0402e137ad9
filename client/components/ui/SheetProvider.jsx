import { BottomSheetModalProvider } from "@gorhom/bottom-sheet";
import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";

const SetSheetCountContext = createContext(null);

/** Shows sheets over `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <BottomSheetModalProvider>
        <View
          // Otherwise the native view would exist only while it is hidden, and each change would reparent the screens.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </BottomSheetModalProvider>
    </SetSheetCountContext>
  );
}

/** Encloses a sheet for as long as it is on the screen. */
export function SheetContainer({ children }) {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return children;
}
