import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";
import { getButton, getField, getTab, getText, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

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

test("many projects, with the longest name", async ({ page }) => {
  const user = await createTestUser();
  await setPlan(user, "pro");
  for (let lotNumber = 1; lotNumber <= 7; lotNumber++)
    await createProject(user, { name: `Cedar Court, Lot ${lotNumber}`, address: `${lotNumber}0 Cedar Ct` });
  await createProject(user, {
    name: "Providence St. Vincent Medical Center East Pavilion Seismic Upgrade, Phase Three",
    address: "9205 Southwest Barnes Road, Portland, Oregon 97225",
  });
  await signIn(page, user);
  await expect(getField(page, "Find a project")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await saveScreenshots(page, "projects-offline");
  await getField(page, "Find a project").fill("barnes");
  await saveScreenshots(page, "projects-search");
  await getField(page, "Find a project").fill("harbor");
  await saveScreenshots(page, "projects-search-empty");
});

test("invalid new project", async ({ page }) => {
  await signIn(page, await createTestUser());
  await getButton(page, "New project").click();
  await getField(page, "Site centre (optional)").fill("behind the church");
  await getField(page, "Site radius in metres").fill("0");
  await getButton(page, "Create project").click();
  await saveScreenshots(page, "new-project-invalid");
});
