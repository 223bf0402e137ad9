import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { getProjectKey, PROJECT_LIST_KEY } from "../../api/queryKeys";
import { searchAllProjects, searchProject } from "../../api/search";
import { formatIsoDate } from "../../utils/gallery/dateRanges";
import { useAdapters } from "../useAdapters";
import { usePagedItems } from "../usePagedItems";
import { useUserServices } from "../useSession";

/**
 * The photos that match `text` in one project, or in all of them when `projectId` is null. `summary` is the first page.
 * While the results of a new text load, those of the previous text remain.
 */
export function useSearchResults(projectId, text) {
  const { localization } = useAdapters();
  const { http } = useUserServices();
  const referenceDate = formatIsoDate(new Date());
  const params = { q: text, referenceDate, ...localization.getLocale() };
  // A change to any project invalidates the keys under that of the project list.
  const scopeKey = projectId ? getProjectKey(projectId) : PROJECT_LIST_KEY;

  const query = useInfiniteQuery({
    queryKey: [...scopeKey, "search", "photos", params],
    queryFn: ({ pageParam: cursor }) =>
      projectId
        ? searchProject(http, projectId, { ...params, cursor })
        : searchAllProjects(http, { ...params, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: keepPreviousData,
    staleTime: 0,
  });
  const { items: photos, loadNextPage } = usePagedItems(query);

  return { query, photos, summary: query.data?.pages[0], loadNextPage };
}
