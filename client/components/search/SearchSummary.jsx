import { View } from "react-native";

import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { formatMatchCount } from "../../utils/searchText";
import { formatCount } from "../../utils/text";
import { SummaryBar, SummaryText } from "../filters/SummaryBar";
import { NoticeCard } from "../gallery/NoticeCard";
import { Spinner } from "../ui/Spinner";

/** How the query was read and how many photos match. `summary` is the first page of the results. */
export function SearchSummary({ summary, isUpdating }) {
  const openPaywall = useOpenPaywall();
  const excludedCount = summary.excludedProjectIds.length;

  return (
    <View className="w-full max-w-content gap-2 self-center px-4">
      <SummaryBar accessible role="status" aria-live="polite">
        <SummaryText numberOfLines={4} className="my-2 flex-1">
          {summary.interpretation.label}
        </SummaryText>
        {isUpdating ? (
          <Spinner color="accent-text" />
        ) : (
          <SummaryText weight="regular">{formatMatchCount(summary)}</SummaryText>
        )}
      </SummaryBar>
      {excludedCount > 0 && (
        <NoticeCard
          icon="lock-closed-outline"
          message={`Not searched: ${formatCount(excludedCount, "project")} on the Free plan`}
          onPress={() => openPaywall("search_not_included")}
        />
      )}
    </View>
  );
}
