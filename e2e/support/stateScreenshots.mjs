import { expect } from "@playwright/test";

import { getButton, getText, setDeviceState } from "./app.mjs";
import { holdRequests } from "./requests.mjs";
import { saveScreenshots } from "./screenshots.mjs";

/** Waits for `locator`, then calls saveScreenshots. */
export async function saveWhenVisible(locator, name, options) {
  await expect(locator).toBeVisible();
  await saveScreenshots(locator.page(), name, options);
}

/** Like saveWhenVisible, with `locator` at the top of its scroll view on each device. */
export const saveScrolledTo = (locator, name) => saveWhenVisible(locator, name, { scrollTo: locator });

/** Saves `<name>-loading` and `<name>-error` of the screen that `openScreen()` shows, which requests `pathSuffix`. */
export async function saveLoadingAndErrorStates(page, name, pathSuffix, openScreen) {
  const failRequests = await holdRequests(page, pathSuffix);
  await openScreen();
  await saveWhenVisible(page.getByRole("progressbar", { name: /^Loading/ }).first(), `${name}-loading`);
  failRequests();
  await saveWhenVisible(getButton(page, "Retry"), `${name}-error`);
}

/** Like saveLoadingAndErrorStates, and then saves `<name>-offline`. */
export async function saveQueryStates(page, name, pathSuffix, openScreen) {
  await saveLoadingAndErrorStates(page, name, pathSuffix, openScreen);
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Retry").click();
  await saveWhenVisible(getText(page, "will load when you have signal"), `${name}-offline`);
}
