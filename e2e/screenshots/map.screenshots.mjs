import { getButton, getPhotoCells, getText, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { openDemoGallery } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { getPins, getScaleBar, showLayout, zoomMap } from "../support/gallery.mjs";
import { createLongestTextPhoto } from "../support/galleryData.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveLoadingAndErrorStates } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

test("map, from the site to the world", async ({ page }) => {
  await openDemoGallery(page);
  await showLayout(page, "Map");
  await getPins(page).first().waitFor();
  await saveScreenshots(page, "map-site");
  await getButton(page, /no location$/).click();
  await getPhotoCells(page).first().waitFor();
  await saveScreenshots(page, "map-list");
  await getButton(page, "Back to the map").click();
  await zoomMap(page, "Zoom out", 10);
  await expect(getScaleBar(page)).toHaveText("200 km");
  await saveScreenshots(page, "map-region");
  await zoomMap(page, "Zoom out", 4);
  await expect(getScaleBar(page)).toHaveText("2,000 km");
  await saveScreenshots(page, "map-world");
});

test("map with the card of the longest caption", async ({ page }) => {
  const { user, project } = await createLongestTextPhoto();
  await signIn(page, user);
  await openProject(page, project.name);
  await showLayout(page, "Map");
  await getPins(page).click();
  await getText(page, "· facing").waitFor();
  await saveScreenshots(page, "map-photo");
});

test("map, offline", async ({ page }) => {
  await openDemoGallery(page);
  await setDeviceState(page, { isOnline: false });
  await showLayout(page, "Map");
  await getPins(page).first().waitFor();
  await saveScreenshots(page, "map-offline");
});

test("map, loading and failing", async ({ page }) => {
  await openDemoGallery(page);
  await saveLoadingAndErrorStates(page, "map", "/map", () => showLayout(page, "Map"));
});
