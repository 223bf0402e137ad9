import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { fillStorage } from "../../dev/testing/plans.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import { uploadVersion } from "../../dev/testing/versionData.mjs";
import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getText,
  openApp,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import {
  dragOnCanvas,
  drawShape,
  getOption,
  openEditor,
  openFirstPhoto,
  saveVersion,
  submitNote,
  tapCanvas,
} from "../support/editor.mjs";
import { test } from "../support/fixtures.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

const LONGEST_NAME = "Maria Guadalupe de los Angeles Reyes-Montenegro y Villanueva de Santisteban Ruiz";
const VERSIONS_URL = "**/photos/*/versions";
const FILE_URL = "**/photos/*/file?*";

test.use({ hasTouch: true });
test.beforeEach(emulatePhone);

test("markup, edit and versions", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await openProject(page, project.name);
  await capturePhotos(page);
  await getPhotoCells(page, "Uploaded").click();

  await openEditor(page, "Mark up");
  await drawShape(page, "Ellipse", { from: [-80, -100], to: [90, -20] });
  await drawShape(page, "Arrow", { from: [-50, 70], to: [-5, -10] });
  await getOption(page, "Text").click();
  await tapCanvas(page, [-30, 100]);
  await getField(page, "Note").fill("3 mm crack, monitor");
  await saveScreenshots(page, "markup-note");
  await submitNote(page, "3 mm crack, monitor");
  await saveScreenshots(page, "markup");
  await tapCanvas(page, [5, -100]);
  await getOption(page, "Yellow").click();
  await dragOnCanvas(page, { from: [-50, 0], to: [-85, 0] }, { from: [50, 0], to: [85, 0] });
  await saveScreenshots(page, "markup-zoomed");
  await saveVersion(page);

  await setDeviceState(page, { isOnline: false });
  await openEditor(page, "Edit");
  await getOption(page, "Square").click();
  await getButton(page, "Mirror left to right").click();
  await saveScreenshots(page, "edit");
  await getButton(page, "Cancel").click();
  await saveScreenshots(page, "edit-discard");
  await getButton(page, "Keep editing").click();
  await saveVersion(page);
  await saveScreenshots(page, "versions-pending");

  await setDeviceState(page, { isOnline: true });
  await getOption(page, "Markup").click();
  await saveScreenshots(page, "versions-earlier");
  await getButton(page, /^Original Maria/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, "versions-list");
  await getButton(page, /^Markup Maria/).click();
  await saveScreenshots(page, "versions-sheet");
});

test("a photo that cannot be marked up now", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await uploadVersion(user, await uploadPhoto(user, project));
  await page.route(VERSIONS_URL, (route) => route.abort());
  await openFirstPhoto(page, user, project);
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Mark up").click();
  await saveScreenshots(page, "markup-offline");

  await setDeviceState(page, { isOnline: true });
  await getText(page, "The latest changes aren’t on your phone").waitFor();
  await saveScreenshots(page, "markup-changes-offline");

  await setDeviceState(page, { isOnline: false });
  await page.unroute(VERSIONS_URL);
  await setDeviceState(page, { isOnline: true });
  await getText(page, "Can’t change this version").waitFor();
  await saveScreenshots(page, "markup-unsupported");

  await page.evaluate(() => void (globalThis.CanvasKit.MakeImageFromEncoded = () => undefined));
  await getButton(page, "Start from the original").click();
  await getText(page, "Couldn’t open this photo").waitFor();
  await saveScreenshots(page, "markup-unreadable");
});

test("a slow download, and a version that exceeds the storage limit", async ({ page }) => {
  const user = await createTestUser({ displayName: LONGEST_NAME });
  const project = await createProject(user);
  await uploadPhoto(user, project, { stampText: "2027-01-08 09:41 -08:00 · Alder Street Residence" });
  await fillStorage(user, project);
  await openFirstPhoto(page, user, project);
  const heldRoutes = [];
  await page.route(FILE_URL, (route) => heldRoutes.push(route));
  await getButton(page, "Edit").click();
  await saveScreenshots(page, "edit-loading");

  await Promise.all(heldRoutes.map((route) => route.continue()));
  await page.unroute(FILE_URL);
  await getButton(page, "Rotate").click();
  await saveVersion(page);
  await saveScreenshots(page, "versions-storage-full");
  await getButton(page, /^Edit .*SHA-256/).click();
  await saveScreenshots(page, "versions-sheet-pending");
  await getButton(page, "Discard this version").click();
  await saveScreenshots(page, "versions-discard");
  await getButton(page, "Discard").click();
  await saveScreenshots(page, "versions-discarded");
});

test("versions for a Viewer", async ({ page }) => {
  const owner = await createTestUser({ displayName: LONGEST_NAME });
  const project = await createProject(owner);
  const photo = await uploadPhoto(owner, project);
  await uploadVersion(owner, photo);
  await openFirstPhoto(page, await addMember(owner, project, "viewer"), project);
  await getButton(page, /^Original Maria/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, "versions-viewer");
  await openApp(page, `/photos/${photo.id}/markup`);
  await getText(page, "View only").waitFor();
  await saveScreenshots(page, "markup-viewer");
});
