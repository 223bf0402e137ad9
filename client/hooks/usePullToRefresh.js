import { useState } from "react";

import { useIsOnline } from "./useDeviceState";

/** The pull-to-refresh props of a list. The indicator shows for the user's own refresh, not for background ones. */
export function usePullToRefresh(refetch) {
  const [isRefreshing, setIsRefreshing] = useState(false);
  // An offline refetch is paused until the connection returns.
  const isOnline = useIsOnline();

  async function handleRefresh() {
    setIsRefreshing(true);
    await refetch();
    setIsRefreshing(false);
  }

  return { refreshing: isRefreshing && isOnline, onRefresh: handleRefresh };
}
