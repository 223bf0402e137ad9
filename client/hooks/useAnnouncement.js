import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Makes a screen reader speak `message` when it appears or changes. On a phone, role="alert" does not. */
export function useAnnouncement(message) {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
}
