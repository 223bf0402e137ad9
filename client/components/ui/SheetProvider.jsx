import { BottomSheetBackdrop } from "@gorhom/bottom-sheet";
import { PortalProvider } from "@gorhom/portal";
import { createContext, useContext, useEffect, useState } from "react";
import { View } from "react-native";

const SetSheetCountContext = createContext(null);

/** Shows sheets over `children`, and hides `children` from screen readers while one is open. */
export function SheetProvider({ children }) {
  const [sheetCount, setSheetCount] = useState(0);
  const isCovered = sheetCount > 0;
  return (
    <SetSheetCountContext value={setSheetCount}>
      <PortalProvider>
        <View
          // Otherwise the native view would exist only while it is hidden, and each change would reparent the screens.
          collapsable={false}
          accessibilityElementsHidden={isCovered}
          importantForAccessibility={isCovered ? "no-hide-descendants" : "auto"}
          className="flex-1"
        >
          {children}
        </View>
      </PortalProvider>
    </SetSheetCountContext>
  );
}

/** Dims the screen under a sheet, and hides it from screen readers. */
export function SheetBackdrop(backdropProps) {
  const setSheetCount = useContext(SetSheetCountContext);

  useEffect(() => {
    setSheetCount((count) => count + 1);
    return () => setSheetCount((count) => count - 1);
  }, [setSheetCount]);

  return (
    <BottomSheetBackdrop
      {...backdropProps}
      accessible={false}
      appearsOnIndex={0}
      disappearsOnIndex={-1}
      opacity={0.6}
    />
  );
}
