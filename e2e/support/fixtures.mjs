import { expect, test as baseTest } from "@playwright/test";

/** Points the pages of a browser context at the test server, and hides the dev panel. */
export async function configureContext(context) {
  await context.addInitScript((apiPort) => {
    globalThis.apiPort = apiPort;
    if (window === window.top && location.protocol === "http:")
      localStorage.deviceState ??= JSON.stringify({ isPanelHidden: true });
  }, new URL(process.env.TEST_API_URL).port);
}

/** Playwright's `test`. Each test has a phone of its own, and fails on an uncaught error in the app. */
export const test = baseTest.extend({
  async context({ context }, provide) {
    const uncaughtErrors = [];
    context.on("weberror", (webError) => uncaughtErrors.push(webError.error().stack));
    await configureContext(context);
    await provide(context);
    expect(uncaughtErrors).toEqual([]);
  },
});

export { expect };
