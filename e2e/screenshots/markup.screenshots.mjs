import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { uploadVersion } from "../../dev/testing/versionData.mjs";
import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import {
  dragOnCanvas,
  drawShape,
  getOption,
  openEditor,
  saveVersion,
  submitNote,
  tapCanvas,
} from "../support/editor.mjs";
import { test } from "../support/fixtures.mjs";
import { emulateDevice, saveScreenshots } from "../support/screenshots.mjs";

test.use({ hasTouch: true });
test.beforeEach(emulateDevice);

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
  await signIn(page, user);
  await openProject(page, project.name);
  await getPhotoCells(page).click();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Mark up").click();
  await saveScreenshots(page, "markup-offline");
  await setDeviceState(page, { isOnline: true });
  await getButton(page, "Start from the original").waitFor();
  await saveScreenshots(page, "markup-unsupported");
});
