import { expect } from "@playwright/test";

import { getButton, getTab, openProject, signIn } from "./app.mjs";

export const LONGEST_TITLE = "Foundation and underslab plumbing inspection ".repeat(3).slice(0, 120);
export const LONGEST_DESCRIPTION = "Rebar is tied at twelve inches on center. ".repeat(24).slice(0, 1000);

const MIN_PAGE_IMAGE_WIDTH_PX = 1000;

export const getPageImages = (page) => page.getByTitle("Report pages").contentFrame().getByRole("img");

export async function expectFirstPageToLoad(page) {
  const firstImage = getPageImages(page).first();
  await expect.poll(() => firstImage.evaluate((image) => image.naturalWidth)).toBeGreaterThan(MIN_PAGE_IMAGE_WIDTH_PX);
}

export async function openReportsTab(page, user, projectName) {
  await signIn(page, user);
  await openProject(page, projectName);
  await getTab(page, "Reports").click();
}

/** Opens the Report Builder on the open project's latest day. */
export async function startDayReport(page) {
  await getTab(page, "Daily Log").click();
  await getButton(page, /^Make report/)
    .first()
    .click();
  await expect(getButton(page, "Generate PDF")).toBeVisible();
}
