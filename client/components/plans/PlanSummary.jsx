import { View } from "react-native";

import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { usePlan } from "../../hooks/plans/usePlan";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { getPlanStatus, getUsageWarning, listUsageTexts } from "../../utils/plans/planText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

function PlanStatus({ plan }) {
  const openPaywall = useOpenPaywall();
  const layoutClassName = useIsLargeText() ? "p-3" : "flex-row items-center py-1 pl-3 pr-2";
  const { name, detail } = getPlanStatus(plan);
  return (
    <View className={`gap-2 rounded-lg bg-accent-tint ${layoutClassName}`}>
      <View className="shrink grow">
        <Text variant="label" weight="bold" color="accent-text">
          {name}
        </Text>
        {detail && (
          <Text variant="secondary" color="accent-text" numberOfLines={2}>
            {detail}
          </Text>
        )}
      </View>
      <Button label={plan.tier === "pro" ? "Change" : "Upgrade"} isCompact onPress={() => openPaywall()} />
    </View>
  );
}

function PlanUsage({ plan }) {
  const { limits, usage } = plan;
  const warning = getUsageWarning(plan);
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        {listUsageTexts(plan).map((text) => (
          <Text key={text} variant="secondary" color="text-secondary">
            {text}
          </Text>
        ))}
      </View>
      {limits.storageBytes !== null && (
        <ProgressBar label="Storage used" progress={usage.storageBytes / limits.storageBytes} />
      )}
      {warning && <Banner tone="warning" message={warning} />}
    </View>
  );
}

/** The plan, its status and its usage. */
export function PlanSummary() {
  const query = usePlan();
  if (!query.data) return <InlineQueryFallback query={query} subject="your plan" />;
  return (
    <>
      <PlanStatus plan={query.data} />
      <PlanUsage plan={query.data} />
    </>
  );
}
