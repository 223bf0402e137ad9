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
  addNote,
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
import { LONGEST_DISPLAY_NAME } from "../support/longestNames.mjs";
import { holdRequests } from "../support/requests.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { openSheet } from "../support/sheetScreenshots.mjs";
import { saveScrolledTo, saveWhenVisible } from "../support/stateScreenshots.mjs";

const NOTE = "Check against the plans";
const LONGEST_NOTE = "Regrade this corner before the inspection on Friday. ".repeat(4).slice(0, 200);
const VERSIONS_URL = "**/photos/*/versions";

test.use({ hasTouch: true });
test.beforeEach(emulatePhone);

async function openCapturedPhoto(page) {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await openProject(page, project.name);
  await capturePhotos(page);
  await getPhotoCells(page, "Uploaded").click();
}

async function drawEllipseAndArrow(page) {
  await drawShape(page, "Ellipse", { from: [-140, -60], to: [0, 20] });
  await drawShape(page, "Arrow", { from: [30, 80], to: [-20, 20] });
}

test("the Markup Editor", async ({ page }) => {
  await openCapturedPhoto(page);
  await openEditor(page, "Mark up");
  await saveScreenshots(page, "markup-empty");
  await drawEllipseAndArrow(page);
  await getOption(page, "Text").click();
  await tapCanvas(page, [50, 100]);
  await getField(page, "Note").fill(NOTE);
  await saveScreenshots(page, "markup-note");
  await submitNote(page, NOTE);
  await saveScreenshots(page, "markup");
  await getButton(page, "Edit text").click();
  await submitNote(page, LONGEST_NOTE);
  await saveScreenshots(page, "markup-long");
  await tapCanvas(page, [-70, -60]);
  await getOption(page, "Yellow").click();
  await dragOnCanvas(page, { from: [-50, 0], to: [-85, 0] }, { from: [50, 0], to: [85, 0] });
  await saveScreenshots(page, "markup-zoomed");
});

test("the Edit screen and versions", async ({ page }) => {
  await openCapturedPhoto(page);
  await openEditor(page, "Mark up");
  await drawEllipseAndArrow(page);
  await addNote(page, [50, 100], NOTE);
  await saveVersion(page);

  await setDeviceState(page, { isOnline: false });
  await openEditor(page, "Edit");
  await getOption(page, "Square").click();
  await getButton(page, "Mirror left to right").click();
  await saveScreenshots(page, "edit");
  await openSheet(page, "Cancel");
  await saveScreenshots(page, "edit-discard");
  await getButton(page, "Keep editing").click();
  await saveVersion(page);
  await saveScreenshots(page, "versions-pending");

  await setDeviceState(page, { isOnline: true });
  await getOption(page, "Markup").click();
  await saveWhenVisible(getText(page, "Not the current version"), "versions-earlier");
  await saveScrolledTo(getText(page, /^Versions$/), "versions-list");
  await openSheet(page, /^Markup Maria/);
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
  await saveWhenVisible(getText(page, "This photo isn’t on your phone"), "markup-offline");

  await setDeviceState(page, { isOnline: true });
  await saveWhenVisible(getText(page, "The latest changes aren’t on your phone"), "markup-changes-offline");

  await setDeviceState(page, { isOnline: false });
  await page.unroute(VERSIONS_URL);
  await setDeviceState(page, { isOnline: true });
  await saveWhenVisible(getText(page, "Can’t change this version"), "markup-unsupported");

  await page.evaluate(() => void (globalThis.CanvasKit.MakeImageFromEncoded = () => undefined));
  await getButton(page, "Start from the original").click();
  await saveWhenVisible(getText(page, "Couldn’t open this photo"), "markup-unreadable");
});

test("a slow download, and a version that exceeds the storage limit", async ({ page }) => {
  const user = await createTestUser({ displayName: LONGEST_DISPLAY_NAME });
  const project = await createProject(user);
  await uploadPhoto(user, project, { stampText: "2027-01-08 09:41 -08:00 · Alder Street Residence" });
  await fillStorage(user, project);
  await openFirstPhoto(page, user, project);
  const failRequests = await holdRequests(page, "/file");
  await getButton(page, "Edit").click();
  await saveWhenVisible(getText(page, "Downloading the full-size photo"), "edit-loading");
  failRequests();
  await saveWhenVisible(getText(page, "Couldn’t load the full-size photo"), "edit-error");

  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await getButton(page, "Rotate").click();
  await saveVersion(page);
  await saveWhenVisible(getText(page, "A version didn’t upload"), "versions-storage-full");
  await openSheet(page, /^Edit .*SHA-256/);
  await saveScreenshots(page, "versions-sheet-pending");
  await getButton(page, "Discard this version").click();
  await saveWhenVisible(getText(page, "Discard this version?"), "versions-discard");
});

test("versions for a Viewer", async ({ page }) => {
  const owner = await createTestUser({ displayName: LONGEST_DISPLAY_NAME });
  const project = await createProject(owner);
  const photo = await uploadPhoto(owner, project);
  await uploadVersion(owner, photo);
  await openFirstPhoto(page, await addMember(owner, project, "viewer"), project);
  await saveScrolledTo(getText(page, /^Versions$/), "versions-viewer");
  await openApp(page, `/photos/${photo.id}/markup`);
  await saveWhenVisible(getText(page, "View only"), "markup-viewer");
});
