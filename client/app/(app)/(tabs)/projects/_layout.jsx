import { Stack } from "expo-router";

export const unstable_settings = { anchor: "index" };

export default function ProjectsLayout() {
  return (
    <Stack screenOptions={{ headerShown: false }}>
      <Stack.Screen name="index" />
      {/* From iOS 26, a swipe anywhere goes back by default, which conflicts with panning the map. */}
      <Stack.Screen name="[projectId]/index" options={{ fullScreenGestureEnabled: false }} />
    </Stack>
  );
}
