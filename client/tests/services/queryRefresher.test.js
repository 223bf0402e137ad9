import { QueryClient, QueryObserver } from "@tanstack/react-query";

import { getProjectKey } from "../../api/queryKeys";
import { createQueryRefresher } from "../../services/cache/queryRefresher";

const RESPONSE_DELAY_MS = 5000;

/** Observes a query whose slow response has the value that `server.photoCount` had when the request started. */
function observeSlowQuery() {
  const server = { photoCount: 0 };
  const queryFn = jest.fn(() => new Promise((resolve) => setTimeout(resolve, RESPONSE_DELAY_MS, server.photoCount)));
  const queryClient = new QueryClient();
  const observer = new QueryObserver(queryClient, { queryKey: getProjectKey("alder", "photoCount"), queryFn });
  observer.subscribe(() => {});
  return { server, queryFn, observer, refresher: createQueryRefresher(queryClient) };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test("a change during a query's first request is fetched afterward", async () => {
  const { server, observer, refresher } = observeSlowQuery();

  server.photoCount = 1;
  refresher.refreshProject("alder");
  await jest.advanceTimersByTimeAsync(3 * RESPONSE_DELAY_MS);

  expect(observer.getCurrentResult().data).toBe(1);
});

test("a query keeps loading while changes arrive faster than responses", async () => {
  const { server, observer, refresher } = observeSlowQuery();

  for (server.photoCount = 1; server.photoCount <= 30; server.photoCount++) {
    refresher.refreshProject("alder");
    await jest.advanceTimersByTimeAsync(1000);
  }

  expect(observer.getCurrentResult().data).toBeGreaterThan(15);
});

test("a change to another project causes no request", async () => {
  const { queryFn, refresher } = observeSlowQuery();

  refresher.refreshProject("harbor");
  await jest.advanceTimersByTimeAsync(3 * RESPONSE_DELAY_MS);

  expect(queryFn).toHaveBeenCalledTimes(1);
});
