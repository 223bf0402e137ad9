import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { getButton, getField, getPhotoCells, getTab, getText, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_EDITOR, DEMO_OWNER, openDemoGallery } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { pressAndHold } from "../support/gallery.mjs";
import { createLongestTextPhoto } from "../support/galleryData.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveLoadingAndErrorStates } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

async function openSearch(page, user) {
  await signIn(page, user);
  await getTab(page, "Search").click();
}

async function submitQuery(page, text, expectedLabel) {
  await getField(page, "Search photos").fill(text);
  await getField(page, "Search photos").press("Enter");
  await page.getByRole("status").getByText(expectedLabel).waitFor();
}

test("search with and without results", async ({ page }) => {
  await openSearch(page, DEMO_OWNER);
  await submitQuery(page, "concrete in the last 6 weeks", /^Concrete/);
  await saveScreenshots(page, "search-results");
  await pressAndHold(getPhotoCells(page).first());
  await saveScreenshots(page, "search-selection");
  await submitQuery(page, "foudnation today", /^Foundation/);
  await saveScreenshots(page, "search-suggestions");
  await submitQuery(page, "gazebo", /^Gazebo/);
  await saveScreenshots(page, "search-no-results");
  await getButton(page, "Clear search").click();
  await getText(page, "Try asking for").waitFor();
  await saveScreenshots(page, "search-empty");
  await saveSheetScreenshots(page, "Search in: All projects", "search-scope");
  await setDeviceState(page, { isOnline: false });
  await getText(page, "Search needs a connection.").waitFor();
  await saveScreenshots(page, "search-offline");
});

test("search in one project", async ({ page }) => {
  await openDemoGallery(page);
  await getButton(page, "Search this project").click();
  await submitQuery(page, "framing", /^Framing/);
  await saveScreenshots(page, "search-project");
});

test("search for a Free member of paid projects", async ({ page }) => {
  await openSearch(page, DEMO_EDITOR);
  await submitQuery(page, "by me", /^By you/);
  await saveScreenshots(page, "search-partial");
});

test("search on the Free plan", async ({ page }) => {
  const user = await createTestUser();
  await createProject(user);
  await openSearch(page, user);
  await getText(page, "See plans").waitFor();
  await saveScreenshots(page, "search-locked");
});

test("search with the longest texts", async ({ page }) => {
  const { user, project, photo } = await createLongestTextPhoto();
  await createProject(user);
  await openSearch(page, user);
  await getButton(page, "Search in: All projects").click();
  await page.getByRole("radio", { name: project.name }).click();
  const photoText = `${photo.tags[0]} ${photo.caption}`;
  await submitQuery(page, photoText.slice(0, photoText.lastIndexOf(" ", 200)), /^Level/);
  await getPhotoCells(page).waitFor();
  await saveScreenshots(page, "search-longest");
});

test("search, loading and failing", async ({ page }) => {
  await openSearch(page, DEMO_OWNER);
  await saveLoadingAndErrorStates(page, "search", "/search", () =>
    getField(page, "Search photos").fill("unit 12 before drywall"),
  );
});
