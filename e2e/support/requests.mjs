// The app reaches the API under another host name than the tests do.
const matchApiPath = (pathSuffix) => (url) =>
  url.port === new URL(process.env.TEST_API_URL).port && url.pathname.endsWith(pathSuffix);

/** Holds the API requests whose path ends with `pathSuffix`. Resolves to a function that makes them fail. */
export async function holdRequests(page, pathSuffix) {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route(matchApiPath(pathSuffix), (route) => failure.then(() => route.abort()));
  return failRequests;
}

/** Passes the body of each API response whose path ends with `pathSuffix` through `transformBody`. */
export const transformResponses = (page, pathSuffix, transformBody) =>
  page.route(matchApiPath(pathSuffix), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });
