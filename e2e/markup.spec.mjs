import { createHash } from "node:crypto";

import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getText,
  openProject,
  setDeviceState,
  signIn,
} from "./support/app.mjs";
import {
  addNote,
  dragOnCanvas,
  drawShape,
  getCanvas,
  getOption,
  openEditor,
  openFirstPhoto,
  saveVersion,
  submitNote,
  tapCanvas,
} from "./support/editor.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, downloadPhoto, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";
import { createTestImage, decodeImage, readStampBand } from "../dev/testing/imageInspection.mjs";
import { addMember } from "../dev/testing/teamData.mjs";
import { listVersions } from "../dev/testing/versionData.mjs";

// The canvas is 390 dp wide, so one dp is four pixels of this photo, and the canvas center is its pixel [780, 600].
const PHOTO_SIZE = { width: 1560, height: 1200 };
const ARROW_PATH = { from: [-100, 0], to: [100, 0] };
// OCR is deterministic only for the same pixels, so the stamp must not depend on when the test runs.
const STAMP_TEXT = "2027-01-08 09:41 -08:00 · Alder Street Residence";

test.use({ hasTouch: true });

async function createOwnerWithProject() {
  const user = await createTestUser();
  return { user, project: await createProject(user) };
}

/** Opens Photo Detail on a photo that is on the server but not on the phone. */
async function openUploadedPhoto(page) {
  const { user, project } = await createOwnerWithProject();
  const photo = await uploadPhoto(user, project, { bytes: await createTestImage(PHOTO_SIZE), stampText: STAMP_TEXT });
  await openFirstPhoto(page, user, project);
  return { user, photo };
}

/** Resolves to the markup of the version at `index`, once the server has it. */
async function waitForMarkup({ user, photo }, index = 1) {
  await expect.poll(() => listVersions(user, photo)).toHaveLength(index + 1);
  return JSON.parse((await listVersions(user, photo))[index].markupJson);
}

async function saveArrowAndNote(page) {
  await openEditor(page, "Mark up");
  await drawShape(page, "Arrow", ARROW_PATH);
  await addNote(page, [0, 80], "3 mm crack");
  await saveVersion(page);
}

const isRed = ([red, green, blue]) => red > 200 && green < 90 && blue < 90;

test("acceptance 5: an arrow and text make a new version, and the original stays in the list", async ({ page }) => {
  const { user, photo } = await openUploadedPhoto(page);

  await saveArrowAndNote(page);

  await expect(getOption(page, "Markup")).toBeChecked();
  await expect(getButton(page, new RegExp(`^Original Maria Reyes.*${photo.sha256.slice(0, 8)}`))).toBeVisible();
  expect((await waitForMarkup({ user, photo })).shapes).toMatchObject([{ type: "arrow" }, { text: "3 mm crack" }]);
  expect(isRed((await decodeImage(await downloadPhoto(user, photo))).getPixel(780, 600))).toBe(true);
  const originalBytes = await downloadPhoto(user, photo, { versionId: photo.id });
  expect(createHash("sha256").update(originalBytes).digest("hex")).toBe(photo.sha256);
});

test("acceptance 5, offline: the markup of a pending photo survives a restart and uploads after it", async ({
  page,
}) => {
  const { user, project } = await createOwnerWithProject();
  await signIn(page, user);
  await openProject(page, project.name);
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page);
  await getPhotoCells(page, "Pending").click();

  await saveArrowAndNote(page);
  await page.reload();
  await expect(getOption(page, "Markup")).toBeChecked();
  await expect(getOption(page, "Original")).toBeVisible();
  await setDeviceState(page, { isOnline: true });

  await expect(page.getByRole("img", { name: "Uploaded" })).toBeVisible();
  const [photo] = await listPhotos(user, project);
  expect((await waitForMarkup({ user, photo })).shapes).toMatchObject([{ type: "arrow" }, { text: "3 mm crack" }]);
  await expect(getOption(page, "Markup")).toBeChecked();
});

for (const [role, expectedCount] of Object.entries({ editor: 3, viewer: 0 })) {
  test(`acceptance 6: the ${role} role has ${expectedCount} of Mark up, Edit and Delete`, async ({ page }) => {
    const { user: owner, project } = await createOwnerWithProject();
    const member = await addMember(owner, project, role);
    await uploadPhoto(role === "editor" ? member : owner, project, { caption: "North footing" });

    await openFirstPhoto(page, member, project);

    await expect(getText(page, "North footing")).toBeVisible();
    await expect(getButton(page, /^(Mark up|Edit|Delete)$/)).toHaveCount(expectedCount);
  });
}

test("a saved markup opens editable: move, recolor, retype and delete", async ({ page }) => {
  const scene = await openUploadedPhoto(page);
  await saveArrowAndNote(page);
  await openEditor(page, "Mark up");

  await tapCanvas(page, [0, 0]);
  await getButton(page, "Delete shape").click();
  await tapCanvas(page, [0, 80]);
  await getButton(page, "Edit text").click();
  await submitNote(page, "5 mm crack");
  await getOption(page, "Yellow").click();
  await dragOnCanvas(page, { from: [0, 80], to: [50, -20] });
  await saveVersion(page);

  const { shapes } = await waitForMarkup(scene, 2);
  expect(shapes).toMatchObject([{ text: "5 mm crack", color: "yellow", points: [[980, 520]] }]);
});

test("undo and redo step through the shapes", async ({ page }) => {
  const scene = await openUploadedPhoto(page);
  await openEditor(page, "Mark up");
  for (const tool of ["Pen", "Rectangle", "Ellipse"]) await drawShape(page, tool, { from: [-60, -60], to: [60, 60] });

  for (const name of ["Undo", "Undo", "Redo"]) await getButton(page, name).click();
  await saveVersion(page);

  expect((await waitForMarkup(scene)).shapes).toMatchObject([{ type: "pen" }, { type: "rectangle" }]);
});

test("two fingers zoom without drawing, and a shape is stored in the coordinates of the original", async ({ page }) => {
  const scene = await openUploadedPhoto(page);
  await openEditor(page, "Mark up");

  await dragOnCanvas(page, { from: [-50, 0], to: [-100, 0] }, { from: [50, 0], to: [100, 0] });
  await drawShape(page, "Arrow", ARROW_PATH);
  await saveVersion(page);

  const { shapes } = await waitForMarkup(scene);
  expect(shapes.map(({ points }) => points.flat())).toEqual([[580, 600, 980, 600]]);
});

test("a double tap on Add to photo adds one note", async ({ page }) => {
  await openUploadedPhoto(page);
  await openEditor(page, "Mark up");
  await getOption(page, "Text").click();
  await tapCanvas(page, [0, 0]);
  await getField(page, "Note").fill("3 mm crack");

  await getButton(page, "Add to photo").dblclick();

  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(getCanvas(page, "Photo with 1 shape")).toBeVisible();
});

test("leaving with unsaved work asks first", async ({ page }) => {
  await openUploadedPhoto(page);
  await openEditor(page, "Mark up");
  await drawShape(page, "Arrow", ARROW_PATH);

  await getButton(page, "Cancel").click();
  await getButton(page, "Keep editing").click();

  await expect(getCanvas(page, "Photo with 1 shape")).toBeVisible();
});

test("a crop and a rotation after a markup keep the arrow aligned with the photo and the stamp upright", async ({
  page,
}) => {
  const scene = await openUploadedPhoto(page);
  await saveArrowAndNote(page);
  await openEditor(page, "Edit");

  await dragOnCanvas(page, { from: [163, 0], to: [130, 0] });
  await getButton(page, "Rotate").click();
  await saveVersion(page);

  const { transform } = await waitForMarkup(scene, 2);
  expect(transform).toEqual({ crop: { x: 0, y: 0, width: 1402, height: 1164 }, isMirrored: false, rotationDeg: 90 });
  const bytes = await downloadPhoto(scene.user, scene.photo);
  expect(isRed((await decodeImage(bytes)).getPixel(1164 - 600, 780))).toBe(true);
  expect(await readStampBand(bytes)).toContain("Alder Street Residence");
});

test("a markup after a flip stays aligned with the photo after Reset", async ({ page }) => {
  const scene = await openUploadedPhoto(page);
  await openEditor(page, "Edit");
  await getButton(page, "Mirror left to right").click();
  await saveVersion(page);
  await openEditor(page, "Mark up");
  await drawShape(page, "Arrow", { from: [50, 0], to: [150, 0] });
  await saveVersion(page);

  await openEditor(page, "Edit");
  await getButton(page, "Reset").click();
  await saveVersion(page);

  await waitForMarkup(scene, 3);
  const image = await decodeImage(await downloadPhoto(scene.user, scene.photo));
  expect(image).toMatchObject(PHOTO_SIZE);
  expect([image.getPixel(380, 600), image.getPixel(1180, 600)].map(isRed)).toEqual([true, false]);
});
