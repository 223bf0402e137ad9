import { getButton, getPhotoCells, getText, openProject, signIn } from "../support/app.mjs";
import { DEMO_EDITOR, openDemoGallery } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { getCheckbox, pressAndHold } from "../support/gallery.mjs";
import { createLongestTextPhoto } from "../support/galleryData.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { openSheet, saveSheetScreenshots } from "../support/sheetScreenshots.mjs";

test.beforeEach(emulatePhone);

async function applyFilter(page) {
  await getButton(page, "Show photos").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

test("filters", async ({ page }) => {
  await openDemoGallery(page);
  await saveSheetScreenshots(page, /^Tagged/, "filter-tags");
  await openSheet(page, /^Taken by/);
  await getCheckbox(page, "Dan Kowalski").click();
  await getText(page, /photos found/).waitFor();
  await saveScreenshots(page, "filter-people");
  await applyFilter(page);
  await saveScreenshots(page, "filter-results");
  await openSheet(page, /^Date taken/);
  await getButton(page, "Previous year").click();
  await getCheckbox(page, /day 6 /).click();
  await getCheckbox(page, /day 16 /).click();
  await saveScreenshots(page, "filter-dates");
  await applyFilter(page);
  await getText(page, "No photos match").waitFor();
  await saveScreenshots(page, "filter-no-results");
});

test("selection and its sheets", async ({ page }) => {
  await openDemoGallery(page);
  await pressAndHold(getPhotoCells(page).first());
  await getCheckbox(page, /^Photo by/)
    .nth(4)
    .click();
  await getText(page, "2 selected").waitFor();
  await saveScreenshots(page, "selection");
  for (const action of ["Tag", "Move", "Share", "Delete"])
    await saveSheetScreenshots(page, action, `selection-${action.toLowerCase()}`);
});

test("selection of teammates' photos by an Editor", async ({ page }) => {
  await openDemoGallery(page, DEMO_EDITOR);
  await pressAndHold(getPhotoCells(page).first());
  await getButton(page, "Select all").click();
  await expect(getButton(page, "Select all")).toHaveCount(0);
  await saveScreenshots(page, "selection-editor");
});

test("filters with the longest texts, and no project to move to", async ({ page }) => {
  const { user, project, photo } = await createLongestTextPhoto();
  await signIn(page, user);
  await openProject(page, project.name);
  await openSheet(page, /^Taken by/);
  await getCheckbox(page, user.displayName).click();
  await applyFilter(page);
  await openSheet(page, /^Tagged/);
  await getCheckbox(page, photo.tags[0]).click();
  await applyFilter(page);
  await getText(page, "1 photo found").waitFor();
  await saveScreenshots(page, "filter-longest");
  await pressAndHold(getPhotoCells(page));
  await saveSheetScreenshots(page, "Move", "selection-move-no-destination");
});
