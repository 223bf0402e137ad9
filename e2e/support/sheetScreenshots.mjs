import { expect } from "@playwright/test";

import { getButton } from "./app.mjs";
import { saveScreenshots } from "./screenshots.mjs";

/** Presses the button `buttonName`, and waits until its sheet has loaded. */
export async function openSheet(page, buttonName) {
  await getButton(page, buttonName).click();
  // A sheet that held the button stays in the page while it closes.
  await expect(page.getByRole("dialog").getByRole("button", { name: buttonName, exact: true })).toHaveCount(0);
  await expect(page.getByRole("dialog")).toBeInViewport();
  await expect(page.getByRole("dialog").getByRole("progressbar")).toHaveCount(0);
}

/** Opens the sheet of the button `buttonName`, saves its screenshots as `name`, and closes it. */
export async function saveSheetScreenshots(page, buttonName, name) {
  await openSheet(page, buttonName);
  await saveScreenshots(page, name);
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}
