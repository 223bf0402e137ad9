import { capturePhotos, getButton, getPhotoCells, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { test } from "../support/fixtures.mjs";
import { DEMO_OWNER, DEMO_VIEWER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

test("gallery and photo detail", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
  await saveScreenshots(page, "gallery");
  await getPhotoCells(page).nth(1).click();
  await saveScreenshots(page, "photo-detail");
  await getButton(page, /^Edit caption/).click();
  await saveScreenshots(page, "photo-caption");
  await getButton(page, "Close").click();
  await getButton(page, /^Original received/).click();
  await saveScreenshots(page, "photo-fingerprint");
  await getButton(page, "Close").click();
  await getButton(page, "Back").click();
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page, 2);
  await saveScreenshots(page, "gallery-offline");
  await getPhotoCells(page, "Pending").first().click();
  await saveScreenshots(page, "photo-detail-pending");
});

test("photo detail for a Viewer", async ({ page }) => {
  await signIn(page, DEMO_VIEWER);
  await openProject(page, "Alder Street Residence");
  await getPhotoCells(page).first().click();
  await saveScreenshots(page, "photo-detail-viewer");
});
