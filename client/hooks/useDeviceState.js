import { focusManager, onlineManager } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";
import { useSyncExternalStore } from "react";

export const useIsOnline = () => useSyncExternalStore(onlineManager.subscribe, () => onlineManager.isOnline());

/** Whether the app is in the foreground and the calling screen is the visible one. */
export function useIsScreenActive() {
  const isForeground = useSyncExternalStore(focusManager.subscribe, () => focusManager.isFocused());
  return useIsFocused() && isForeground;
}
