import { useLocalSearchParams } from "expo-router";

import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { PaywallHeader } from "../../components/plans/PaywallHeader";
import { PlanChooser } from "../../components/plans/PlanChooser";

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  return (
    <Screen>
      <OfflineBanner message="You’re offline. Upgrading needs a connection." />
      <PaywallHeader />
      <PlanChooser reason={reason} />
    </Screen>
  );
}
