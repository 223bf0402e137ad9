import { DarkTheme, DefaultTheme, Stack, ThemeProvider } from "expo-router";
import { StatusBar } from "expo-status-bar";

import { SheetProvider } from "../components/ui/SheetProvider";
import { ToastProvider } from "../components/ui/ToastProvider";
import { THEME_COLORS } from "../config/theme";
import { useSessionState } from "../hooks/useSession";
import { useThemeScheme } from "../hooks/useTheme";

const NAVIGATION_THEMES = {
  light: { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: THEME_COLORS.light.background } },
  dark: { ...DarkTheme, colors: { ...DarkTheme.colors, background: THEME_COLORS.dark.background } },
};

export default function RootLayout() {
  const isSignedIn = useSessionState((state) => state.status === "signedIn");
  return (
    <ThemeProvider value={NAVIGATION_THEMES[useThemeScheme()]}>
      <StatusBar style="auto" />
      <ToastProvider>
        <SheetProvider>
          <Stack screenOptions={{ headerShown: false, animation: "fade" }}>
            <Stack.Protected guard={isSignedIn}>
              <Stack.Screen name="(app)" />
            </Stack.Protected>
            <Stack.Protected guard={!isSignedIn}>
              <Stack.Screen name="(auth)" />
            </Stack.Protected>
          </Stack>
        </SheetProvider>
      </ToastProvider>
    </ThemeProvider>
  );
}
