import { View } from "react-native";

import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { usePlan } from "../../hooks/plans/usePlan";
import { formatBytes } from "../../utils/byteSizes";
import { formatUsage, getPlanStatus } from "../../utils/plans/planText";
import { joinDetails } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Skeleton, SkeletonBlock } from "../ui/Skeleton";
import { Text } from "../ui/Text";

function PlanStatus({ plan }) {
  const openPaywall = useOpenPaywall();
  const { name, detail } = getPlanStatus(plan);
  return (
    <View className="flex-row items-center gap-2 rounded-lg bg-accent-tint py-0.5 pl-3 pr-2">
      <Text variant="label" weight="regular" color="accent-text" className="flex-1 py-1">
        <Text variant="label" weight="bold" color="accent-text">
          {name}
        </Text>
        {detail && ` · ${detail}`}
      </Text>
      <Button label={plan.tier === "pro" ? "Change" : "Upgrade"} isCompact onPress={() => openPaywall()} />
    </View>
  );
}

function UsageMeters({ plan: { limits, usage } }) {
  const hasStorageLimit = limits.storageBytes !== null;
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="secondary" color="text-secondary">
          {formatBytes(usage.storageBytes)} {hasStorageLimit ? `of ${formatBytes(limits.storageBytes)}` : "stored"}
        </Text>
        <Text variant="secondary" color="text-secondary">
          {joinDetails(
            formatUsage(usage.projectCount, limits.projectCount, "project"),
            limits.monthlyReportCount > 0 && formatUsage(usage.monthlyReportCount, limits.monthlyReportCount, "report"),
          )}
        </Text>
      </View>
      {hasStorageLimit && <ProgressBar label="Storage used" progress={usage.storageBytes / limits.storageBytes} />}
      {hasStorageLimit && usage.storageBytes >= limits.storageBytes && (
        <Text variant="secondary" color="danger-text">
          Storage is full. Everything stays readable, and new photos wait on the phone.
        </Text>
      )}
    </View>
  );
}

/** The plan, its status and its usage. */
export function PlanSummary() {
  const { data: plan, isPaused, isError, refetch } = usePlan();
  if (plan) {
    return (
      <>
        <PlanStatus plan={plan} />
        <UsageMeters plan={plan} />
      </>
    );
  }
  if (isPaused)
    return <Banner tone="neutral" icon="cloud-offline-outline" message="Your plan will load when you have signal." />;
  if (isError)
    return <Banner message="Couldn’t load your plan." action={{ label: "Retry", onPress: () => refetch() }} />;
  return (
    <Skeleton label="Loading your plan" className="gap-3">
      <SkeletonBlock className="h-[52px]" />
      <SkeletonBlock className="h-8" />
    </Skeleton>
  );
}
