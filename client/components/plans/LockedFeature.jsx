import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { UPGRADE_REASONS } from "../../utils/plans/planLimits";
import { EmptyState } from "../ui/EmptyState";

/** Fills a screen whose feature the plan lacks. `reason` is a key of UPGRADE_REASONS. */
export function LockedFeature({ reason }) {
  const openPaywall = useOpenPaywall();
  const action = { label: "See plans", icon: "lock-open-outline", onPress: () => openPaywall(reason) };
  return <EmptyState {...UPGRADE_REASONS[reason]} action={action} />;
}
