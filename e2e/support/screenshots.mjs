import { expect } from "@playwright/test";

import { findSeriousViolations } from "./accessibility.mjs";
import { setDeviceState } from "./app.mjs";
import { resolveFromRoot } from "../../dev/scripts/processes.mjs";

const DEVICES = {
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 }, fontScale: 1 },
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 }, fontScale: 1 },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 }, fontScale: 1 },
  "large-text": { viewport: { width: 360, height: 780 }, insets: { top: 24, bottom: 24 }, fontScale: 2 },
};
const DEVICE_NAMES = process.env.SCREENSHOT_DEVICES?.split(",") ?? Object.keys(DEVICES);
const WEB_PAGE_VIEWPORTS = {
  phone: DEVICES.phone.viewport,
  small: DEVICES.small.viewport,
  tablet: DEVICES.tablet.viewport,
  desktop: { width: 1280, height: 800 },
};
const ANIMATION_DURATION_MS = 700;
const IMAGE_LOAD_TIMEOUT_MS = 1500;

// An override lasts as long as the session that set it.
const cdpSessionsByPage = new WeakMap();

/** A `beforeEach` hook. The steps of every test run on the "phone" device. */
export async function emulatePhone({ page }) {
  cdpSessionsByPage.set(page, await page.context().newCDPSession(page));
  await setScreen(page, DEVICES.phone);
}

async function setScreen(page, { viewport, insets }) {
  await page.setViewportSize(viewport);
  await cdpSessionsByPage.get(page).send("Emulation.setSafeAreaInsetsOverride", { insets });
}

async function switchDevice(page, device) {
  await setScreen(page, device);
  await setDeviceState(page, { fontScale: device.fontScale });
  await page.waitForTimeout(ANIMATION_DURATION_MS);
}

/** Gives up after IMAGE_LOAD_TIMEOUT_MS, because the test of a loading state holds its requests. */
function waitForImages(page) {
  return page.evaluate(async (timeoutMs) => {
    const visibleImages = [...document.images].filter((image) => image.checkVisibility());
    const decodePromise = Promise.allSettled(visibleImages.map((image) => image.decode()));
    await Promise.race([decodePromise, new Promise((resolve) => setTimeout(resolve, timeoutMs))]);
  }, IMAGE_LOAD_TIMEOUT_MS);
}

async function expectNoSeriousViolations(page, name, colorScheme) {
  // Only contrast depends on the theme.
  const violations = await findSeriousViolations(page, colorScheme === "dark" ? ["color-contrast"] : undefined);
  expect.soft(violations, `axe violations in ${name}.${colorScheme}`).toEqual([]);
}

async function saveColorSchemes(page, deviceName, name) {
  await waitForImages(page);
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));
    const path = resolveFromRoot("screenshots", deviceName, `${name}.${colorScheme}.jpg`);
    await page.screenshot({ path, quality: 90, scale: deviceName === "phone" ? "device" : "css" });
    if (deviceName === "phone") await expectNoSeriousViolations(page, name, colorScheme);
  }
}

/**
 * Writes screenshots/<device>/<name>.dark.jpg and .light.jpg of the app, and checks its accessibility. `scrollTo` is a
 * locator that is scrolled to the top on each device.
 */
export async function saveScreenshots(page, name, { scrollTo } = {}) {
  for (const deviceName of DEVICE_NAMES) {
    await switchDevice(page, DEVICES[deviceName]);
    await scrollTo?.evaluate((element) => element.scrollIntoView());
    await saveColorSchemes(page, deviceName, name);
  }
  if (DEVICE_NAMES.at(-1) !== "phone") await switchDevice(page, DEVICES.phone);
}

/** Like saveScreenshots, for a page that the server renders. */
export async function saveWebPageScreenshots(page, name) {
  for (const [deviceName, viewport] of Object.entries(WEB_PAGE_VIEWPORTS)) {
    await page.setViewportSize(viewport);
    await saveColorSchemes(page, deviceName, name);
  }
  await page.setViewportSize(DEVICES.phone.viewport);
}
