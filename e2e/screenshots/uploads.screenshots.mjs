import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import {
  capturePhotos,
  getButton,
  getField,
  getTab,
  getText,
  openApp,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

const SITE_CENTER = { centerLat: 45.52306, centerLng: -122.67648 };

test.beforeEach(emulatePhone);

test("uploads", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user, SITE_CENTER);
  await createProject(user, { name: "Harbor Point Tower", address: "90 Front Ave" });
  await signIn(page, user);
  await getTab(page, "Uploads").click();
  await saveScreenshots(page, "uploads-empty");
  await capturePhotos(page);
  await expect(getText(page, "All photos are uploaded")).toBeVisible();

  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page, 3);
  await expect(getText(page, "Stamping…")).toHaveCount(0);
  await saveScreenshots(page, "uploads-offline");
  await getTab(page, "Projects").click();
  await saveScreenshots(page, "projects-on-site");
  await getTab(page, "Uploads").click();

  await page.route("**/photos", () => {});
  await setDeviceState(page, { isOnline: true });
  await saveScreenshots(page, "uploads-uploading");
  await setDeviceState(page, { isOnline: false });
  await page.unrouteAll({ behavior: "ignoreErrors" });

  await user.http.delete(`/projects/${project.id}`);
  await setDeviceState(page, { isOnline: true });
  await expect(getText(page, "The project is gone")).toHaveCount(3);
  await saveScreenshots(page, "uploads-failed");
  await getText(page, "The project is gone").first().click();
  await saveScreenshots(page, "uploads-options");
  await getButton(page, /^Move all 3 photos/).click();
  await page.getByRole("radio", { name: "Harbor Point Tower" }).click();
  await saveScreenshots(page, "uploads-move");
  await getButton(page, "Move 3 photos").click();
  await expect(getText(page, "All photos are uploaded")).toBeVisible();
  await saveScreenshots(page, "uploads-done");
});

test("a refused project, doubtful readings and a crash", async ({ page }) => {
  const user = await createTestUser();
  const [project] = [await createProject(user), await createProject(user, { name: "Harbor Point Tower" })];
  await signIn(page, user);
  await expect(getText(page, project.name)).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill("Cedar Court");
  await getButton(page, "Create project").click();
  await capturePhotos(page);
  await getTab(page, "Uploads").click();
  await setDeviceState(page, { isOnline: true });
  await saveScreenshots(page, "uploads-refused-project");
  await getButton(page, /^New project Cedar Court/).click();
  await saveScreenshots(page, "uploads-refused-project-options");

  const sentAt = new Date(Date.now() - 2 * 86_400_000).toISOString();
  const photo = await uploadPhoto(user, project, {
    capturedAt: sentAt,
    sentAt,
    lat: 1,
    lng: 2,
    isLocationMocked: true,
  });
  await openApp(page, `/photos/${photo.id}`);
  await expect(getText(page, "mock location app")).toBeVisible();
  await saveScreenshots(page, "photo-detail-warnings");
  await setDeviceState(page, { fatalErrorCount: 1 });
  await saveScreenshots(page, "crash-recovery");
});
