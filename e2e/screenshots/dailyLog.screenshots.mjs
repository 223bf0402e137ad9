import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import {
  capturePhotos,
  getButton,
  getPhotoCells,
  getTab,
  getText,
  openApp,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { openDemoGallery } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { createLongestTextPhoto } from "../support/galleryData.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveLoadingAndErrorStates } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

const getFirstDayCard = (page) => getButton(page, /\d photos?, .* by /).first();

test("Daily Log and a day's timeline", async ({ page }) => {
  await openDemoGallery(page);
  await getTab(page, "Daily Log").click();
  await getFirstDayCard(page).waitFor();
  await saveScreenshots(page, "daily-log");
  await getFirstDayCard(page).click();
  await getPhotoCells(page).first().waitFor();
  await saveScreenshots(page, "daily-log-timeline");
  await getButton(page, "Back").click();
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page, 2);
  await getText(page, "2 photos on this phone").waitFor();
  await saveScreenshots(page, "daily-log-offline");
});

test("Daily Log for a Viewer, with the longest texts", async ({ page }) => {
  const { user, project } = await createLongestTextPhoto();
  await signIn(page, await addMember(user, project, "viewer"));
  await openApp(page, `/projects/${project.id}?tab=daily-log`);
  await getFirstDayCard(page).waitFor();
  await saveScreenshots(page, "daily-log-viewer");
  await getFirstDayCard(page).click();
  await getPhotoCells(page).waitFor();
  await saveScreenshots(page, "daily-log-timeline-longest");
});

test("Daily Log, loading, failing and empty", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await saveLoadingAndErrorStates(page, "daily-log", "/daily-log", () =>
    openApp(page, `/projects/${project.id}?tab=daily-log`),
  );
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await getText(page, "No days logged yet").waitFor();
  await saveScreenshots(page, "daily-log-empty");
});

test("a day's timeline, loading, failing and empty", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await saveLoadingAndErrorStates(page, "daily-log-timeline", "/photos", () =>
    openApp(page, `/projects/${project.id}/days/2025-09-24`),
  );
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await getText(page, "No photos on this day").waitFor();
  await saveScreenshots(page, "daily-log-timeline-empty");
});
