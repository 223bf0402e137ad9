import { expect } from "@playwright/test";

import { getButton, getText, setDeviceState } from "./app.mjs";
import { holdRequests } from "./gallery.mjs";
import { saveScreenshots } from "./screenshots.mjs";

/** Waits for `locator`, then calls saveScreenshots. */
export async function saveWhenVisible(locator, name, options) {
  await expect(locator).toBeVisible();
  await saveScreenshots(locator.page(), name, options);
}

/** Like saveWhenVisible, with `locator` at the top of its scroll view on each device. */
export const saveScrolledTo = (locator, name) => saveWhenVisible(locator, name, { scrollTo: locator });

// The app reaches the API under another host name than the tests do.
const matchApiPath = (pathname) => (url) =>
  url.port === new URL(process.env.TEST_API_URL).port && url.pathname === pathname;

/** Passes each response body of the API's `pathname` through `transformBody`. */
export const transformResponses = (page, pathname, transformBody) =>
  page.route(matchApiPath(pathname), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: transformBody(await response.json()) });
  });

/** Saves `<name>-loading`, `-error` and `-offline` of the screen that `openScreen()` shows, which requests `pathname`. */
export async function saveQueryStates(page, name, pathname, openScreen) {
  const failRequests = await holdRequests(page, pathname);
  await openScreen();
  await saveWhenVisible(page.getByRole("progressbar", { name: /^Loading/ }), `${name}-loading`);
  failRequests();
  await saveWhenVisible(getButton(page, "Retry"), `${name}-error`);
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Retry").click();
  await saveWhenVisible(getText(page, "will load when you have signal"), `${name}-offline`);
}
