import { useRouter } from "expo-router";
import { Keyboard } from "react-native";

import { canUpgradeResolve } from "../../utils/plans/planLimits";

/**
 * Returns `openPaywall(reason)`. The optional `reason` is a key of UPGRADE_REASONS, or SEAT_CHANGE_REASON. Close any
 * open sheet first.
 */
export function useOpenPaywall() {
  const router = useRouter();
  return (reason) => {
    Keyboard.dismiss();
    router.navigate({ pathname: "/paywall", params: { reason } });
  };
}

/** Returns a mutation's `onError`, which opens the Paywall for a 402 that the user's own upgrade resolves. */
export function usePlanLimitHandler() {
  const openPaywall = useOpenPaywall();
  return (error) => {
    if (canUpgradeResolve(error.code)) openPaywall(error.code);
  };
}
