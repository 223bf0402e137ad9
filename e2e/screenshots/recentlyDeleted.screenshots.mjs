import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { getButton, getText, openApp, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { test } from "../support/fixtures.mjs";
import { getCheckbox } from "../support/gallery.mjs";
import { createLongestTextPhoto, uploadFrame } from "../support/galleryData.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveLoadingAndErrorStates } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

test("Recently Deleted, from full to empty", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  for (const [index, caption] of ["Footing forms, north wall", "", "Rebar mat"].entries()) {
    const photo = await uploadFrame(user, project, index, { caption, capturedAt: `2025-09-24T1${index}:15:00-07:00` });
    await user.http.delete(`/photos/${photo.id}`);
  }
  await signIn(page, user);
  await openProject(page, project.name);
  await getButton(page, "Recently Deleted").waitFor();
  await saveScreenshots(page, "gallery-all-deleted");
  await getButton(page, "Recently Deleted").click();
  await getCheckbox(page, /Rebar mat/).click();
  await saveScreenshots(page, "deleted-photos");
  await saveSheetScreenshots(page, /^Preview .* 12:15$/, "deleted-photo-preview");
  await getButton(page, "Select all").click();
  await getButton(page, "Restore 3 photos").click();
  await getText(page, "Nothing to restore").waitFor();
  await saveScreenshots(page, "deleted-photos-empty");
});

test("Recently Deleted, offline with the longest texts", async ({ page }) => {
  const { user, project, photo } = await createLongestTextPhoto();
  await user.http.delete(`/photos/${photo.id}`);
  await signIn(page, user);
  await openApp(page, `/recently-deleted/${project.id}`);
  await getButton(page, "Select all").waitFor();
  await setDeviceState(page, { isOnline: false });
  await getText(page, "Restoring needs a connection").waitFor();
  await saveScreenshots(page, "deleted-photos-offline");
});

test("Recently Deleted, loading and failing", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await saveLoadingAndErrorStates(page, "deleted-photos", "/deleted-photos", () =>
    openApp(page, `/recently-deleted/${project.id}`),
  );
});
