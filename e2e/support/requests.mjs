// The app reaches the API under another host name than the tests do.
const isApiUrl = (url) => url.port === new URL(process.env.TEST_API_URL).port;

/** Holds the API requests whose path ends with `pathSuffix`. Resolves to a function that makes them fail. */
export async function holdRequests(page, pathSuffix) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(
    (url) => isApiUrl(url) && url.pathname.endsWith(pathSuffix),
    (route) => failure.then(() => route.abort()),
  );
  return failRequests;
}

/** Passes each response body of the API's `pathname` through `transformBody`. */
export const transformResponses = (page, pathname, transformBody) =>
  page.route(
    (url) => isApiUrl(url) && url.pathname === pathname,
    async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, json: transformBody(await response.json()) });
    },
  );
