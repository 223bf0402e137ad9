import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../../dev/testing/bulkPhotos.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import {
  capturePhotos,
  getButton,
  getPhotoCells,
  getText,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { DEMO_OWNER, openDemoGallery } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveLoadingAndErrorStates } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

test("gallery, online and offline", async ({ page }) => {
  await openDemoGallery(page);
  await saveScreenshots(page, "gallery");
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page, 2);
  await expect(getPhotoCells(page, "Pending")).toHaveCount(2);
  await saveScreenshots(page, "gallery-offline");
});

test("gallery, loading and failing", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await saveLoadingAndErrorStates(page, "gallery", "/photos", () => openProject(page, "Alder Street Residence"));
});

test("empty gallery", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await openProject(page, project.name);
  await getButton(page, "Take a photo").waitFor();
  await saveScreenshots(page, "gallery-empty");
});

test("empty gallery for a Viewer", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner);
  await signIn(page, await addMember(owner, project, "viewer"));
  await openProject(page, project.name);
  await getText(page, "photos will show up here").waitFor();
  await saveScreenshots(page, "gallery-empty-viewer");
});

test("new photos above a scrolled grid", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await createBulkPhotos(user, project, { photoCount: 101 });
  await signIn(page, user);
  await openProject(page, project.name);
  await getPhotoCells(page).first().hover();
  await page.mouse.wheel(0, 900);
  await expect(getText(page, /^1 photo$/).first()).not.toBeInViewport();
  await uploadPhoto(user, project);
  await getButton(page, "1 new photo").waitFor();
  await saveScreenshots(page, "gallery-new-photos");
});
