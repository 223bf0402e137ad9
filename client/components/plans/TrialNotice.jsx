import { View } from "react-native";

import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { usePlan } from "../../hooks/plans/usePlan";
import { getTrialNotice } from "../../utils/plans/planText";
import { Banner } from "../ui/Banner";

/** Announces the end of the trial during the days around it, and renders nothing at other times. */
export function TrialNotice({ className }) {
  const openPaywall = useOpenPaywall();
  const plan = usePlan().data;
  const message = plan && getTrialNotice(plan);
  if (!message) return null;
  return (
    <View className={className}>
      <Banner
        tone="warning"
        icon="time"
        message={message}
        action={{ label: "See plans", onPress: () => openPaywall() }}
      />
    </View>
  );
}
