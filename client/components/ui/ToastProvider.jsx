import { useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { FadeIn } from "react-native-reanimated";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { Banner } from "./Banner";
import { RAISED_SHADOW } from "../../config/theme";
import { ToastContext } from "../../hooks/useToast";

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;
// A toast is below the header and a project's sub-tabs, where it covers no navigation and the keyboard cannot hide it.
const TOP_OFFSET = 120;

/** Provides useToast() and shows the most recent toast over `children`. */
export function ToastProvider({ children }) {
  const [toast, setToast] = useState(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    const timer = setTimeout(
      () => setToast(null),
      toast.action || toast.isError ? LONG_DURATION_MS : SHORT_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [toast]);

  function handleActionPress() {
    setToast(null);
    toast.action.onPress();
  }

  return (
    <ToastContext value={setToast}>
      {children}
      {toast && (
        <View
          className="absolute w-full max-w-content self-center px-4"
          style={{ top: insets.top + TOP_OFFSET, pointerEvents: toast.action ? "auto" : "none" }}
        >
          <Animated.View entering={FadeIn} style={{ borderRadius: 8, boxShadow: RAISED_SHADOW }}>
            <Banner
              message={toast.message}
              isAnnounced
              {...(!toast.isError && { tone: "inverse", icon: "checkmark-circle" })}
              action={toast.action && { label: toast.action.label, onPress: handleActionPress }}
            />
          </Animated.View>
        </View>
      )}
    </ToastContext>
  );
}
