import { listPhotos } from "../api/photos";
import { getProjectKey } from "../api/queryKeys";
import { EMPTY_FILTER, isFilterEmpty } from "../utils/photoFilter";

const RETAINED_PAGE_COUNT = 2;

/** For the results of one filter or one map view, which are too many to keep for offline use. */
export const SHORT_LIVED_QUERY_OPTIONS = { gcTime: 5 * 60_000, meta: { isPersisted: false } };

/** Adds `requestedAtMs` to the response, which tells whether an upload finished too late to be in it. */
export async function sendTimedRequest(sendRequest) {
  const requestedAtMs = Date.now();
  return { ...(await sendRequest()), requestedAtMs };
}

export function getGalleryQueryOptions(http, projectId, filter = EMPTY_FILTER) {
  return {
    ...(!isFilterEmpty(filter) && SHORT_LIVED_QUERY_OPTIONS),
    queryKey: getProjectKey(projectId, "photos", filter),
    queryFn: ({ pageParam: cursor }) => sendTimedRequest(() => listPhotos(http, projectId, { ...filter, cursor })),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** A refetch requests every cached page in turn, so a gallery that is no longer shown keeps only its first pages. */
export function trimGalleryPages(queryClient, projectId) {
  const queries = queryClient.getQueryCache().findAll({ queryKey: getProjectKey(projectId, "photos") });
  for (const { queryKey, state } of queries.filter((query) => query.state.data?.pages.length > RETAINED_PAGE_COUNT)) {
    const pages = state.data.pages.slice(0, RETAINED_PAGE_COUNT);
    const pageParams = state.data.pageParams.slice(0, RETAINED_PAGE_COUNT);
    queryClient.setQueryData(queryKey, { pages, pageParams }, { updatedAt: 0 });
  }
}
