import { useLocalSearchParams } from "expo-router";

import { Screen } from "../../components/app/Screen";
import { PaywallHeader } from "../../components/plans/PaywallHeader";
import { PlanChooser } from "../../components/plans/PlanChooser";

export default function PaywallScreen() {
  const { reason } = useLocalSearchParams();
  return (
    <Screen>
      <PaywallHeader />
      <PlanChooser reason={reason} />
    </Screen>
  );
}
