import { View } from "react-native";

import { Banner } from "./Banner";
import { Spinner } from "./Spinner";

/** The end of a list that an infinite `query` fills: progress while a page loads, and Retry after a failure. */
export function PagedListFooter({ query, errorMessage }) {
  const isLoading = query.isFetchingNextPage || query.isLoading;
  if (!isLoading && !query.isError) return null;
  const handleRetry = () => (query.isFetchNextPageError ? query.fetchNextPage() : query.refetch());
  return (
    <View className="p-4">
      {isLoading ? <Spinner /> : <Banner message={errorMessage} action={{ label: "Retry", onPress: handleRetry }} />}
    </View>
  );
}
