import Ionicons from "@expo/vector-icons/Ionicons";
import { Inter_400Regular } from "@expo-google-fonts/inter/400Regular";
import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { Inter_600SemiBold } from "@expo-google-fonts/inter/600SemiBold";
import { Inter_700Bold } from "@expo-google-fonts/inter/700Bold";
import { QueryClientProvider } from "@tanstack/react-query";
import { useFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useCallback, useEffect, useState } from "react";
import { useColorScheme } from "react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { useStore } from "zustand";

import { CrashBoundary } from "./CrashBoundary";
import { RecoveryScreen } from "./RecoveryScreen";
import { AdaptersContext } from "../../hooks/useAdapters";
import { SessionContext } from "../../hooks/useSession";
import { createQueryClient } from "../../services/cache/queryCache";
import { ThemeScope } from "../ui/ThemeScope";

const FONTS = { Inter_400Regular, Inter_500Medium, Inter_600SemiBold, Inter_700Bold, ...Ionicons.font };

/** Keeps the splash screen until the fonts and the stored session are loaded. */
export function AppProviders({ adapters, session, children }) {
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [anonymousQueryClient] = useState(createQueryClient);
  const { status, userServices } = useStore(session.store);
  const scheme = useColorScheme() === "dark" ? "dark" : "light";
  const [hasRestoreFailed, setHasRestoreFailed] = useState(false);
  const isReady = (areFontsLoaded || Boolean(fontError)) && (status !== "restoring" || hasRestoreFailed);

  const restoreSession = useCallback(() => {
    session.restore().catch((error) => {
      adapters.crashReporter.reportError(error);
      setHasRestoreFailed(true);
    });
  }, [adapters, session]);

  useEffect(restoreSession, [restoreSession]);

  useEffect(() => {
    if (isReady) SplashScreen.hide();
  }, [isReady]);

  if (!isReady) return null;
  return (
    <AdaptersContext value={adapters}>
      <SessionContext value={session}>
        <QueryClientProvider client={userServices?.queryClient ?? anonymousQueryClient}>
          <GestureHandlerRootView>
            <KeyboardProvider>
              <ThemeScope scheme={scheme} className="flex-1">
                <CrashBoundary crashReporter={adapters.crashReporter}>
                  {status === "restoring" ? <RecoveryScreen onRestart={restoreSession} /> : children}
                </CrashBoundary>
              </ThemeScope>
            </KeyboardProvider>
          </GestureHandlerRootView>
        </QueryClientProvider>
      </SessionContext>
    </AdaptersContext>
  );
}
