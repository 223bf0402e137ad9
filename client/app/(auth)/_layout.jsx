import { Stack } from "expo-router";

export const unstable_settings = { anchor: "sign-in" };

/** The screens of a user who is signed out. */
export default function AuthLayout() {
  return <Stack screenOptions={{ headerShown: false }} />;
}
