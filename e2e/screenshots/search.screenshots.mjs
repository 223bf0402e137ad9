import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { test } from "../support/fixtures.mjs";
import { holdRequests, showLayout } from "../support/gallery.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

async function submitQuery(page, text, expectedLabel) {
  await getField(page, "Search photos").fill(text);
  await getField(page, "Search photos").press("Enter");
  await page.getByRole("status").getByText(expectedLabel).waitFor();
}

test("search", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await getTab(page, "Search").click();
  await submitQuery(page, "concrete in the last 6 weeks", /^Concrete/);
  await saveScreenshots(page, "search-results");
  await getPhotoCells(page).first().click({ delay: 900 });
  await saveScreenshots(page, "search-selection");
  await submitQuery(page, "foudnation today", /^Foundation/);
  await saveScreenshots(page, "search-suggestions");
  await submitQuery(page, "gazebo", /^Gazebo/);
  await saveScreenshots(page, "search-no-results");
  await getButton(page, "Clear search").click();
  await saveScreenshots(page, "search-empty");
  await getButton(page, "Search in: All projects").click();
  await saveScreenshots(page, "search-scope");
  await page.getByRole("radio", { name: "Alder Street Residence" }).click();
  await setDeviceState(page, { isOnline: false });
  await saveScreenshots(page, "search-offline");
});

test("search for a Free member of paid projects", async ({ page }) => {
  await signIn(page, { ...DEMO_OWNER, email: "linh@example.com" });
  await getTab(page, "Search").click();
  await submitQuery(page, "by me", /^By you/);
  await saveScreenshots(page, "search-partial");
});

test("search and daily log for a new account", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await openProject(page, project.name);
  await getTab(page, "Daily Log").click();
  await saveScreenshots(page, "daily-log-empty");
  await getTab(page, "Search").click();
  await getText(page, "See plans").waitFor();
  await saveScreenshots(page, "search-locked");
});

test("daily log and project search", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
  await getButton(page, "Search this project").click();
  await submitQuery(page, "framing", /^Framing/);
  await saveScreenshots(page, "search-project");
  await getButton(page, "Back").click();
  await getTab(page, "Daily Log").click();
  await saveScreenshots(page, "daily-log");
  await getButton(page, /\d photos, .* by /)
    .first()
    .click();
  await saveScreenshots(page, "daily-log-timeline");
  await getButton(page, "Back").click();
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page, 2);
  await saveScreenshots(page, "daily-log-offline");
});

test("loading and error states", async ({ page }) => {
  async function saveRequestStates(name, openScreen) {
    const failRequests = await holdRequests(page, `/${name}`);
    await openScreen();
    await saveScreenshots(page, `${name}-loading`);
    failRequests();
    await getButton(page, "Retry").waitFor();
    await saveScreenshots(page, `${name}-error`);
  }

  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
  await saveRequestStates("map", () => showLayout(page, "Map"));
  await saveRequestStates("daily-log", () => getTab(page, "Daily Log").click());
  await getTab(page, "Search").click();
  await saveRequestStates("search", () => getField(page, "Search photos").fill("unit 12 before drywall"));
});
