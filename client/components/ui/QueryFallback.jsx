import { EmptyState } from "./EmptyState";
import { ErrorState } from "./ErrorState";
import { getErrorMessage } from "../../utils/errorMessages";
import { capitalizeFirstLetter } from "../../utils/text";

/** The offline, error or loading state of a `query` that has no data. `subject` names the data: "your projects". */
export function QueryFallback({ query, subject, skeleton }) {
  if (query.isPaused) {
    const message = `${capitalizeFirstLetter(subject)} will load when you have signal.`;
    return <EmptyState icon="cloud-offline-outline" title="You’re offline" message={message} />;
  }
  if (query.error?.status === 404) {
    return <EmptyState icon="eye-off-outline" title="No longer available" message={getErrorMessage(query.error)} />;
  }
  if (query.isError) {
    return (
      <ErrorState
        title={`Couldn’t load ${subject}`}
        message={getErrorMessage(query.error)}
        isRetrying={query.isFetching}
        onRetry={() => query.refetch()}
      />
    );
  }
  return skeleton;
}
