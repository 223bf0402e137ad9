import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { getButton, getField, getTab, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

async function reopenCamera(page, deviceState) {
  await getButton(page, "Close camera").click();
  await setDeviceState(page, deviceState);
  await getTab(page, "Camera").click();
}

test("camera", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await getTab(page, "Camera").click();
  await expect(getButton(page, "Take photo")).toBeEnabled();
  await getButton(page, "Tag the next photos").click();
  await getField(page, "Add a tag").fill("Level 1, framing");
  await getButton(page, "Save tags").click();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Take photo").click();
  await expect(getButton(page, /^Last photo/)).toBeVisible();
  await saveScreenshots(page, "camera");
  await getButton(page, /^Project:/).click();
  await saveScreenshots(page, "camera-project-picker");
  await page.getByRole("radio", { name: "Harbor Point Tower" }).click();
  await saveScreenshots(page, "camera-off-site");
  await reopenCamera(page, { locationPermission: "blocked" });
  await saveScreenshots(page, "camera-location-denied");
  await reopenCamera(page, { locationPermission: "undetermined" });
  await saveScreenshots(page, "camera-location-request");
  await reopenCamera(page, { cameraPermission: "blocked" });
  await saveScreenshots(page, "camera-denied");
});

test("camera without a project", async ({ page }) => {
  await signIn(page, await createTestUser());
  await getTab(page, "Camera").click();
  await saveScreenshots(page, "camera-no-project");
});

test("camera prompts", async ({ page }) => {
  const user = await createTestUser();
  await createProject(user);
  await signIn(page, user);
  await setDeviceState(page, { freeBytes: 120e6 });
  await getTab(page, "Camera").click();
  await getButton(page, "Flash off").click();
  await getButton(page, "Zoom in").click();
  await getButton(page, "Take photo").click();
  await expect(getButton(page, "Free up")).toBeVisible();
  await saveScreenshots(page, "camera-prompts");
});
