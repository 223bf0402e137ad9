import { Stack } from "expo-router";

import { PendingInvitationSheet } from "../../components/invitations/PendingInvitationSheet";

export const unstable_settings = { anchor: "(tabs)" };

/** The screens of a user who is signed in. Those outside (tabs) cover the tab bar. */
export default function AppLayout() {
  return (
    <>
      <Stack screenOptions={{ headerShown: false }}>
        <Stack.Screen name="(tabs)" />
        {/* A native modal would cover the sheets and toasts of the root layout. */}
        <Stack.Screen name="camera" options={{ animation: "slide_from_bottom", gestureEnabled: false }} />
        {/* From iOS 26, a swipe anywhere goes back by default, which conflicts with the photo pager. */}
        <Stack.Screen name="photos/[photoId]/index" options={{ fullScreenGestureEnabled: false }} />
        <Stack.Screen name="photos/[photoId]/markup" options={{ animation: "fade", gestureEnabled: false }} />
        <Stack.Screen name="photos/[photoId]/edit" options={{ animation: "fade", gestureEnabled: false }} />
        <Stack.Screen name="paywall" options={{ animation: "slide_from_bottom" }} />
      </Stack>
      <PendingInvitationSheet />
    </>
  );
}
