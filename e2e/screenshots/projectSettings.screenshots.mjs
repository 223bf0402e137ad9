import { randomUUID } from "node:crypto";

import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import { getButton, getText, openApp, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { openSheet, saveSheetScreenshots } from "../support/sheetScreenshots.mjs";

test.beforeEach(emulatePhone);

async function openSettings(page, user, projectName) {
  await signIn(page, user);
  await openProject(page, projectName);
  await getButton(page, "Project settings").click();
  await expect(getText(page, "Site radius")).toBeVisible();
  await expect(page.getByRole("progressbar", { name: /^Loading/ })).toHaveCount(0);
}

test("an Owner's settings", async ({ page }) => {
  await openSettings(page, DEMO_OWNER, "Alder Street Residence");
  await saveScreenshots(page, "project-settings");
  await saveSheetScreenshots(page, /^Name/, "project-settings-edit");
  await saveSheetScreenshots(page, "Transfer ownership", "project-settings-transfer");
  await saveSheetScreenshots(page, "Delete project", "project-settings-delete");
});

test("transfer without members, and to the longest name", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner);
  await openSettings(page, owner, project.name);
  await openSheet(page, "Transfer ownership");
  await saveScreenshots(page, "project-settings-transfer-empty");
  await addMember(owner, project, "editor", { displayName: LONGEST_DISPLAY_NAME });
  await page.getByRole("radio", { name: /^María/ }).check();
  await saveScreenshots(page, "project-settings-transfer-selected");
});

test("a Viewer's settings, with the longest name and offline", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner, { name: LONGEST_PROJECT_NAME });
  await openSettings(page, await addMember(owner, project, "viewer"), project.name);
  await setDeviceState(page, { isOnline: false });
  await expect(getText(page, "Changing settings needs a connection")).toBeVisible();
  await saveScreenshots(page, "project-settings-viewer-offline");
  await saveSheetScreenshots(page, "Leave project", "project-settings-leave");
});

test("settings while loading, and of a deleted project", async ({ page }) => {
  await signIn(page, await createTestUser());
  await page.route(`${process.env.TEST_API_URL}/projects*`, () => {});
  await openApp(page, `/project-settings/${randomUUID()}`);
  await expect(page.getByLabel("Loading the settings")).toBeVisible();
  await saveScreenshots(page, "project-settings-loading");
  await page.unrouteAll();
  await page.reload();
  await expect(getText(page, "No longer available")).toBeVisible();
  await saveScreenshots(page, "project-settings-unavailable");
});
