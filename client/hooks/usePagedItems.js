import { useMemo } from "react";

/** The loaded items of an infinite `query`, and a function that requests its next page. */
export function usePagedItems(query) {
  const items = useMemo(() => query.data?.pages.flatMap((page) => page.items) ?? [], [query.data]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return { items, loadNextPage };
}
