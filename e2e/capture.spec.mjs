import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openApp,
  openProject,
  setDeviceState,
  signIn,
} from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { dragFingers } from "./support/gestures.mjs";
import { createProject, createTestUser, downloadPhoto, generateEmail, listPhotos } from "../dev/testing/apiData.mjs";
import { readStampBand } from "../dev/testing/imageInspection.mjs";

// OCR is deterministic only for the same pixels, so the stamp must not depend on when the test runs.
const CAPTURE_TIME = "2027-01-05T09:41:00-08:00";

/** Resolves to the server's record of one new photo, and the text in the pixels that the server returns. */
async function captureAndReadStamp(page, deviceState) {
  const user = await createTestUser();
  const project = await createProject(user);
  await signIn(page, user);
  await setDeviceState(page, deviceState);
  await openProject(page, project.name);
  await page.clock.setSystemTime(CAPTURE_TIME);
  await capturePhotos(page);
  await expect(getPhotoCells(page, "Uploaded")).toHaveCount(1);
  const [photo] = await listPhotos(user, project);
  return { photo, bandText: await readStampBand(await downloadPhoto(user, photo)) };
}

test("acceptance 1: a fresh account is invited to create its first project", async ({ page }) => {
  await openApp(page);

  await page.getByRole("link", { name: "Create an account" }).click();
  await getField(page, "Your name").fill("Dan Kowalski");
  await getField(page, "Email").fill(generateEmail());
  await getField(page, "Password").fill("long enough");
  await getButton(page, "Create account").click();

  await expect(getText(page, "Create your first project")).toBeVisible();
});

test("acceptance 2: the uploaded image shows date, time, coordinates, heading and elevation", async ({ page }) => {
  const { bandText } = await captureAndReadStamp(page, { locationPermission: "granted" });

  expect(bandText).toMatch(/2027-01-05 09:41 ?-08:00.*45.52306, -122.67648.*47° NE.*52 ?m.*Alder Street Residence/);
});

test("acceptance 4: with location denied, the photo is stamped Location unavailable", async ({ page }) => {
  const { photo, bandText } = await captureAndReadStamp(page, { locationPermission: "blocked" });

  expect(bandText).toContain("Location unavailable");
  expect(photo).toMatchObject({ lat: null, lng: null, accuracyM: null, altitudeM: null });
});

test("Back from a new project leads to the project list", async ({ page }) => {
  await signIn(page, await createTestUser());
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill("Cedar Court");
  await getButton(page, "Create project").click();
  await expect(getText(page, "No photos yet")).toBeVisible();

  await getButton(page, "Back").click();

  await expect(getButton(page, /^Cedar Court/)).toBeVisible();
});

test.describe("with a touch screen", () => {
  test.use({ hasTouch: true });

  test("a pinch zooms the camera", async ({ page }) => {
    const user = await createTestUser();
    await createProject(user);
    await signIn(page, user);
    await getTab(page, "Camera").click();
    await getButton(page, "Take photo").click({ trial: true });
    const getPreviewWidth = async () => (await page.getByTestId("camera-preview").boundingBox()).width;
    const initialWidth = await getPreviewWidth();

    await dragFingers(page, [
      { from: [170, 350], to: [60, 350] },
      { from: [220, 350], to: [330, 350] },
    ]);

    await expect.poll(getPreviewWidth).toBeGreaterThan(initialWidth * 1.5);
  });
});
