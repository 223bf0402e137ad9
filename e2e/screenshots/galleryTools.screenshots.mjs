import { createProject, createTestUser, downloadBytes, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../../dev/testing/bulkPhotos.mjs";
import { getButton, getPhotoCells, openProject, signIn } from "../support/app.mjs";
import { test } from "../support/fixtures.mjs";
import { getCheckbox, getMap, getPins, pressAndHold, showLayout, zoomMap } from "../support/gallery.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

async function openDemoProject(page) {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
}

async function saveSheet(page, buttonName, screenshotName) {
  await getButton(page, buttonName).click();
  await saveScreenshots(page, screenshotName);
  await getButton(page, "Close").click();
}

test("filters", async ({ page }) => {
  await openDemoProject(page);
  await saveSheet(page, /^Tagged/, "filter-tags");
  await getButton(page, /^Taken by/).click();
  await getCheckbox(page, "Dan Kowalski").click();
  await saveScreenshots(page, "filter-people");
  await getButton(page, "Show photos").click();
  await saveScreenshots(page, "filter-results");
  await getButton(page, /^Date taken/).click();
  await getButton(page, "Previous year").click();
  await getCheckbox(page, /day 6 /).click();
  await getCheckbox(page, /day 16 /).click();
  await saveScreenshots(page, "filter-dates");
  await getButton(page, "Show photos").click();
  await saveScreenshots(page, "filter-no-results");
});

test("selection", async ({ page }) => {
  await openDemoProject(page);
  await pressAndHold(getPhotoCells(page).first());
  await getCheckbox(page, /^Photo by/)
    .nth(4)
    .click();
  await saveScreenshots(page, "selection");
  for (const action of ["Tag", "Move", "Share", "Delete"])
    await saveSheet(page, action, `selection-${action.toLowerCase()}`);
});

test("map", async ({ page }) => {
  await openDemoProject(page);
  await showLayout(page, "Map");
  await getPins(page).first().waitFor();
  await saveScreenshots(page, "map-site");
  await getButton(page, "View").click();
  await saveScreenshots(page, "map-list");
  await getButton(page, "Back to the map").click();
  await zoomMap(page, "Zoom in", 2);
  await saveScreenshots(page, "map-close");
  await getPins(page, /^Photo pin/)
    .first()
    .dispatchEvent("click");
  await saveScreenshots(page, "map-photo");
  await getMap(page).click({ position: { x: 60, y: 8 }, force: true });
  await zoomMap(page, "Zoom out", 12);
  await saveScreenshots(page, "map-region");
  await zoomMap(page, "Zoom out", 4);
  await saveScreenshots(page, "map-world");
});

test("Recently Deleted", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  for (const [index, caption] of ["Footing forms, north wall", "", "Rebar mat"].entries()) {
    const photo = await uploadPhoto(user, project, {
      caption,
      bytes: await downloadBytes(user, `/dev/camera-frames/${index}`),
    });
    await user.http.delete(`/photos/${photo.id}`);
  }
  await signIn(page, user);
  await openProject(page, project.name);
  await saveScreenshots(page, "gallery-all-deleted");
  await getButton(page, "Recently Deleted").click();
  await getCheckbox(page, /Rebar mat/).click();
  await saveScreenshots(page, "deleted-photos");
  await getButton(page, /^Preview/)
    .first()
    .click();
  await saveScreenshots(page, "deleted-photo-preview");
  await getButton(page, "Close").click();
  await getButton(page, "Select all").click();
  await getButton(page, "Restore 3 photos").click();
  await saveScreenshots(page, "deleted-photos-empty");
});

test("new photos above a scrolled grid", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await createBulkPhotos(user, project, { photoCount: 101 });
  await signIn(page, user);
  await openProject(page, project.name);
  await getPhotoCells(page).first().hover();
  await page.mouse.wheel(0, 900);
  await uploadPhoto(user, project);
  await getButton(page, "1 new photo").waitFor();
  await saveScreenshots(page, "gallery-new-photos");
});
