import { InfiniteQueryObserver, QueryClient } from "@tanstack/react-query";

import { createQueryRefresher } from "../../services/cache/queryRefresher";
import { deferNewPhotos, getGalleryQueryOptions, trimGalleryPages } from "../../services/photos/galleryQueries";
import { EMPTY_FILTER } from "../../utils/gallery/photoFilter";

const PROJECT_ID = "alder";

const waitForRequests = () => jest.advanceTimersByTimeAsync(100);

/** Observes a gallery of one photo, whose id is "loaded". `http.get` has the requests made after that. */
async function observeDeferredGallery() {
  const http = { get: jest.fn(async () => ({ data: { items: [{ id: "loaded" }], nextCursor: null } })) };
  const queryClient = new QueryClient();
  new InfiniteQueryObserver(queryClient, getGalleryQueryOptions(http, PROJECT_ID)).subscribe(() => {});
  await waitForRequests();
  http.get.mockClear();
  const stopDeferring = deferNewPhotos(queryClient, PROJECT_ID, EMPTY_FILTER);
  return { http, stopDeferring, refresher: createQueryRefresher(queryClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a new photo does not refetch a deferred gallery", async () => {
  const { http, refresher } = await observeDeferredGallery();

  refresher.refreshProject(PROJECT_ID, ["new"]);
  await waitForRequests();

  expect(http.get).not.toHaveBeenCalled();
});

test("a change to a loaded photo refetches a deferred gallery", async () => {
  const { http, refresher } = await observeDeferredGallery();

  refresher.refreshProject(PROJECT_ID, ["loaded"]);
  await waitForRequests();

  expect(http.get).toHaveBeenCalledTimes(1);
});

test("a gallery is refetched when it is no longer deferred", async () => {
  const { http, stopDeferring } = await observeDeferredGallery();

  stopDeferring();
  await waitForRequests();

  expect(http.get).toHaveBeenCalledTimes(1);
});

test("a trimmed gallery is stale, and keeps the update time that ranks it in the offline cache", () => {
  const queryClient = new QueryClient();
  const { queryKey } = getGalleryQueryOptions(null, PROJECT_ID);
  const pages = [{ items: [] }, { items: [] }, { items: [] }];
  queryClient.setQueryData(queryKey, { pages, pageParams: [null, "second", "third"] }, { updatedAt: 5000 });

  trimGalleryPages(queryClient, PROJECT_ID);

  expect(queryClient.getQueryState(queryKey)).toMatchObject({
    data: { pageParams: [null, "second"] },
    dataUpdatedAt: 5000,
    isInvalidated: true,
  });
});
