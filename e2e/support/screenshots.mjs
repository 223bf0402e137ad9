import { expect } from "@playwright/test";

import { findSeriousViolations } from "./accessibility.mjs";
import { resolveFromRoot } from "../../dev/scripts/processes.mjs";

export const DEMO_OWNER = { email: "maria@example.com", password: "snapline-demo" };
export const DEMO_VIEWER = { email: "jordan@example.com", password: "snapline-demo" };

const DEVICES = {
  small: { viewport: { width: 320, height: 568 }, insets: { top: 20, bottom: 0 } },
  phone: { viewport: { width: 390, height: 844 }, insets: { top: 47, bottom: 34 } },
  tablet: { viewport: { width: 820, height: 1180 }, insets: { top: 24, bottom: 20 } },
};
const DEVICE_NAME = process.env.SCREENSHOT_DEVICE ?? "phone";
const ANIMATION_DURATION_MS = 700;

export async function emulateDevice({ page }) {
  const { viewport, insets } = DEVICES[DEVICE_NAME];
  await page.setViewportSize(viewport);
  const cdpSession = await page.context().newCDPSession(page);
  await cdpSession.send("Emulation.setSafeAreaInsetsOverride", { insets });
}

async function expectNoSeriousViolations(page, name, colorScheme) {
  // Only contrast depends on the theme.
  const violations = await findSeriousViolations(page, colorScheme === "dark" ? ["color-contrast"] : undefined);
  expect.soft(violations, `axe violations in ${name}.${colorScheme}`).toEqual([]);
}

/** Writes screenshots/<device>/<name>.dark.png and .light.png. At phone size, it also checks accessibility. */
export async function saveScreenshots(page, name) {
  for (const colorScheme of ["dark", "light"]) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATION_DURATION_MS);
    await page.screenshot({ path: resolveFromRoot("screenshots", DEVICE_NAME, `${name}.${colorScheme}.png`) });
    if (DEVICE_NAME === "phone") await expectNoSeriousViolations(page, name, colorScheme);
  }
}
