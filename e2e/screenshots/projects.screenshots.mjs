import { createTestUser } from "../../dev/testing/apiData.mjs";
import { getButton, getField, getTab, getText, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, emulateDevice, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulateDevice);

test("project list and account", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await saveScreenshots(page, "projects");
  await getTab(page, "Account").click();
  await saveScreenshots(page, "account");
  await getButton(page, "Sign out").click();
  await saveScreenshots(page, "account-sign-out");
});

test("project list while loading and after an error", async ({ page }) => {
  const pendingRoutes = [];
  await page.route(`${process.env.TEST_API_URL}/projects`.replace("127.0.0.1", "*"), (route) =>
    pendingRoutes.push(route),
  );
  await signIn(page, DEMO_OWNER);
  await saveScreenshots(page, "projects-loading");
  await expect(async () => {
    await pendingRoutes.pop()?.abort();
    await expect(getButton(page, "Retry")).toBeVisible({ timeout: 500 });
  }).toPass();
  await saveScreenshots(page, "projects-error");
});

test("first project", async ({ page }) => {
  await signIn(page, await createTestUser());
  await saveScreenshots(page, "projects-empty");
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill("Cedar Court Duplex");
  await getButton(page, "Use my location").click();
  await saveScreenshots(page, "new-project");
  await getButton(page, "Back").click();
  await saveScreenshots(page, "new-project-discard");
  await getButton(page, "Keep editing").click();
  await getButton(page, "Create project").click();
  await expect(getText(page, "No photos yet")).toBeVisible();
  await saveScreenshots(page, "gallery-empty");
});
