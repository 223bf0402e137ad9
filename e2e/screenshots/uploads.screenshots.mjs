import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { capturePhotos, getButton, getTab, getText, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { CURRENT_SITE_CENTER, LONGEST_PROJECT, submitNewProject } from "../support/projects.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveWhenVisible } from "../support/stateScreenshots.mjs";

let user;
let project;

async function captureOffline(page, photoCount) {
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page, photoCount);
  await getTab(page, "Uploads").click();
  await expect(getText(page, "upload when you have signal")).toBeVisible();
  await expect(getText(page, "Stamping…")).toHaveCount(0);
}

test.beforeEach(emulatePhone);
test.beforeEach(async ({ page }) => {
  user = await createTestUser();
  project = await createProject(user, CURRENT_SITE_CENTER);
  await createProject(user, { name: "Harbor Point Tower", address: "90 Front Ave" });
  await signIn(page, user);
  await expect(getText(page, "You’re on this site")).toBeVisible();
});

test("uploads that wait and run", async ({ page }) => {
  await getTab(page, "Uploads").click();
  await saveWhenVisible(getText(page, "Nothing waiting"), "uploads-empty");
  await capturePhotos(page);
  await saveWhenVisible(getText(page, "All photos are uploaded"), "uploads-done");

  await captureOffline(page, 3);
  await saveScreenshots(page, "uploads-offline");

  await page.route("**/photos", () => {});
  await setDeviceState(page, { isOnline: true });
  await saveWhenVisible(getText(page, "Uploading 3 photos"), "uploads-uploading");
});

test("uploads that the server does not answer", async ({ page }) => {
  await captureOffline(page, 1);
  await page.clock.install();
  await page.route("**/photos", (route) => route.abort());
  await setDeviceState(page, { isOnline: true });
  await expect(async () => {
    await page.clock.fastForward("10:00");
    await expect(getButton(page, "Retry")).toBeVisible({ timeout: 200 });
  }).toPass({ intervals: [100] });
  await capturePhotos(page);
  await expect(getText(page, "The server didn’t answer")).toHaveCount(2);
  await saveScreenshots(page, "uploads-failed");
});

test("uploads to a deleted project", async ({ page }) => {
  await captureOffline(page, 2);
  await getTab(page, "Projects").click();
  await saveWhenVisible(page.getByRole("img", { name: "2 photos not uploaded yet" }), "projects-pending");

  await getTab(page, "Uploads").click();
  await user.http.delete(`/projects/${project.id}`);
  await setDeviceState(page, { isOnline: true });
  await expect(getText(page, "No access to this project")).toHaveCount(2);
  await saveScreenshots(page, "uploads-refused");
  await getText(page, "No access to this project").first().click();
  await saveWhenVisible(getButton(page, "Retry now"), "uploads-options");
  await getButton(page, "Delete from this phone").click();
  await expect(getButton(page, "Retry now")).toBeHidden();
  await saveScreenshots(page, "uploads-delete");
});

test("a project with the longest name that the plan refuses", async ({ page }) => {
  await setDeviceState(page, { isOnline: false, position: null });
  await submitNewProject(page, LONGEST_PROJECT.name);
  await captureOffline(page, 1);
  await setDeviceState(page, { isOnline: true });
  await expect(getText(page, "No room for this project")).toHaveCount(2);
  await saveScreenshots(page, "uploads-refused-project");
  await getButton(page, /^New project ./).click();
  await saveWhenVisible(getButton(page, "Upgrade"), "uploads-refused-project-options");
});

test("crash recovery", async ({ page }) => {
  await setDeviceState(page, { fatalErrorCount: 1 });
  await saveWhenVisible(getText(page, "Snapline hit a problem"), "crash-recovery");
});
