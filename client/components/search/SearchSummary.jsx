import { View } from "react-native";

import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { formatMatchCount } from "../../utils/searchText";
import { formatCount } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Icon } from "../ui/Icon";
import { Spinner } from "../ui/Spinner";
import { Text } from "../ui/Text";

/** How the query was read and how many photos match. `summary` is the first page of the results. */
export function SearchSummary({ summary, isUpdating }) {
  const openPaywall = useOpenPaywall();
  const excludedCount = summary.excludedProjectIds.length;

  return (
    <View className="w-full max-w-content gap-2 self-center px-4">
      <View
        accessible
        role="status"
        aria-live="polite"
        className="min-h-10 flex-row items-center gap-2 rounded-lg bg-accent-tint px-3 py-2"
      >
        <Icon name="funnel-outline" size={16} color="accent-text" />
        <Text variant="label" weight="semibold" color="accent-text" numberOfLines={3} className="flex-1">
          {summary.interpretation.label}
        </Text>
        {isUpdating ? (
          <Spinner color="accent-text" />
        ) : (
          <Text variant="label" weight="regular" color="accent-text">
            {formatMatchCount(summary)}
          </Text>
        )}
      </View>
      {excludedCount > 0 && (
        <Banner
          tone="neutral"
          icon="lock-closed-outline"
          message={`Not searched: ${formatCount(excludedCount, "project")} on the Free plan.`}
          action={{ label: "See plans", onPress: () => openPaywall("search_not_included") }}
        />
      )}
    </View>
  );
}
