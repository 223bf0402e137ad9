import { listPhotos } from "../../api/photos";
import { getPhotoKey, getProjectKey } from "../../api/queryKeys";
import { EMPTY_FILTER, isFilterEmpty } from "../../utils/gallery/photoFilter";
import { setStaleData } from "../cache/photoListCache";

const RETAINED_PAGE_COUNT = 2;

const deferredQueries = new WeakSet();

const getGalleryKey = (projectId, filter) => getProjectKey(projectId, "photos", filter);

/** For the results of one filter or one map view, which are too many to keep for offline use. */
export const SHORT_LIVED_QUERY_OPTIONS = { gcTime: 5 * 60_000, meta: { isPersisted: false } };

/** Adds `requestedAtMs` to the response, which tells whether an upload finished too late to be in it. */
export async function sendTimedRequest(sendRequest) {
  const requestedAtMs = Date.now();
  return { ...(await sendRequest()), requestedAtMs };
}

/** `limit` is the number of photos in a page. The server has a default. */
export function getGalleryQueryOptions(http, projectId, filter = EMPTY_FILTER, limit) {
  return {
    ...(!isFilterEmpty(filter) && SHORT_LIVED_QUERY_OPTIONS),
    queryKey: getGalleryKey(projectId, filter),
    queryFn: ({ pageParam: cursor }) =>
      sendTimedRequest(() => listPhotos(http, projectId, { ...filter, cursor, limit })),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

/** A refetch requests every cached page in turn, so a gallery that is closed or at its top keeps only its first pages. */
export function trimGalleryPages(queryClient, projectId) {
  const queries = queryClient.getQueryCache().findAll({ queryKey: getProjectKey(projectId, "photos") });
  for (const query of queries.filter(({ state }) => state.data?.pages.length > RETAINED_PAGE_COUNT)) {
    const pages = query.state.data.pages.slice(0, RETAINED_PAGE_COUNT);
    const pageParams = query.state.data.pageParams.slice(0, RETAINED_PAGE_COUNT);
    setStaleData(queryClient, query, { pages, pageParams });
  }
}

/** Keeps live updates from adding photos to a loaded gallery, until the returned function is called. */
export function deferNewPhotos(queryClient, projectId, filter) {
  const queryFilter = { queryKey: getGalleryKey(projectId, filter), exact: true };
  const queries = queryClient.getQueryCache().findAll(queryFilter);
  for (const query of queries) deferredQueries.add(query);
  return () => {
    for (const query of queries) deferredQueries.delete(query);
    queryClient.invalidateQueries(queryFilter);
  };
}

/** The keys whose change refetches `query`: its own, or after deferNewPhotos, those of its loaded photos. */
export function listDependencyKeys(query) {
  if (!deferredQueries.has(query) || !query.state.data) return [query.queryKey];
  return query.state.data.pages.flatMap((page) => page.items.map(({ id }) => getPhotoKey(id)));
}
