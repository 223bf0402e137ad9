import { randomUUID } from "node:crypto";

import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { capturePhotos, getButton, getPhotoCells, getText, openApp, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER, DEMO_VIEWER, openDemoGallery } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { createLongestTextPhoto } from "../support/galleryData.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveLoadingAndErrorStates } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

test("Photo Detail and its sheets", async ({ page }) => {
  await openDemoGallery(page);
  await getPhotoCells(page).nth(1).click();
  await getButton(page, "Mark up").waitFor();
  await saveScreenshots(page, "photo-detail");
  await saveSheetScreenshots(page, /^Edit caption/, "photo-caption");
  await saveSheetScreenshots(page, /^Original received/, "photo-fingerprint");
  await getButton(page, "Fill the screen").click();
  await getButton(page, "Show details").waitFor();
  await saveScreenshots(page, "photo-detail-expanded");
});

test("Photo Detail of a pending photo", async ({ page }) => {
  await openDemoGallery(page);
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page);
  await getPhotoCells(page, "Pending").click();
  await getText(page, "Original saved on this phone").waitFor();
  await saveScreenshots(page, "photo-detail-pending");
});

test("Photo Detail for a Viewer", async ({ page }) => {
  await openDemoGallery(page, DEMO_VIEWER);
  await getPhotoCells(page).first().click();
  await getButton(page, /^Original received/).waitFor();
  await saveScreenshots(page, "photo-detail-viewer");
});

test("Photo Detail with a wrong clock and a mocked location", async ({ page }) => {
  const user = await createTestUser();
  const sentAt = new Date(Date.now() - 2 * 86_400_000).toISOString();
  const fields = { capturedAt: sentAt, sentAt, lat: 1, lng: 2, isLocationMocked: true };
  const photo = await uploadPhoto(user, await createProject(user), fields);
  await signIn(page, user);
  await openApp(page, `/photos/${photo.id}`);
  await getText(page, "mock location app").waitFor();
  await saveScreenshots(page, "photo-detail-warnings");
});

test("Photo Detail with the longest texts", async ({ page }) => {
  const { user, photo } = await createLongestTextPhoto();
  await signIn(page, user);
  await openApp(page, `/photos/${photo.id}`);
  await getButton(page, /^Edit tags/).waitFor();
  await saveScreenshots(page, "photo-detail-longest");
  await saveScreenshots(page, "photo-metadata-longest", { scrollTo: getText(page, /^Location/) });
  await saveSheetScreenshots(page, /^Edit tags/, "photo-tags-longest");
});

test("Photo Detail, loading, failing and missing", async ({ page }) => {
  const photoPath = `/photos/${randomUUID()}`;
  await signIn(page, DEMO_OWNER);
  await saveLoadingAndErrorStates(page, "photo-detail", photoPath, () => openApp(page, photoPath));
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await getText(page, "No longer available").waitFor();
  await saveScreenshots(page, "photo-detail-missing");
});
