import { Banner } from "./Banner";
import { Skeleton, SkeletonBlock } from "./Skeleton";
import { getErrorMessage } from "../../utils/errorMessages";
import { capitalizeFirstLetter } from "../../utils/text";

/** Like QueryFallback, for rows inside a section or a sheet. */
export function InlineQueryFallback({ query, subject }) {
  if (query.isPaused) {
    const message = `${capitalizeFirstLetter(subject)} will load when you have signal.`;
    return <Banner tone="neutral" icon="cloud-offline-outline" message={message} />;
  }
  if (query.isError) {
    return (
      <Banner message={getErrorMessage(query.error)} action={{ label: "Retry", onPress: () => query.refetch() }} />
    );
  }
  return (
    <Skeleton label={`Loading ${subject}`} className="gap-2">
      <SkeletonBlock className="h-14" />
      <SkeletonBlock className="h-14" />
    </Skeleton>
  );
}
