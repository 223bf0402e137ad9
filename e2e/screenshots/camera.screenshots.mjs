import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { getButton, getField, getTab, getText, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { createUserWithManyProjects, LONGEST_PROJECT } from "../support/projects.mjs";
import { holdRequests } from "../support/requests.mjs";
import { emulatePhone } from "../support/screenshots.mjs";
import { saveWhenVisible } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

async function openCamera(page, user, deviceState = {}) {
  await signIn(page, user);
  await setDeviceState(page, deviceState);
  await getTab(page, "Camera").click();
}

test("camera", async ({ page }) => {
  await openCamera(page, DEMO_OWNER);
  await getButton(page, "Tag the next photos").click();
  await expect(getText(page, "Used in this project")).toBeVisible();
  await getField(page, "Add a tag").fill("Level 1, framing");
  await getButton(page, "Save tags").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  // Offline, the photo does not reach the demo project.
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Take photo").click();
  await saveWhenVisible(getButton(page, /^Last photo/), "camera");
});

test("camera with many projects, outside the site of the longest name", async ({ page }) => {
  await openCamera(page, await createUserWithManyProjects());
  await getButton(page, "Project: Alder Street Residence").click();
  await saveWhenVisible(page.getByRole("radio", { checked: true }), "camera-project-picker");
  await page.getByRole("radio", { name: LONGEST_PROJECT.name }).click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await saveWhenVisible(getText(page, "You’re outside this project’s site."), "camera-off-site");
});

test("camera without access to a sensor", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  for (const [name, deviceState, expectedText] of [
    ["camera-location-request", { locationPermission: "undetermined" }, "Stamp where you are"],
    ["camera-location-denied", { locationPermission: "blocked" }, "Location is off"],
    ["camera-error", { isCameraAvailable: false }, "The camera didn’t start"],
    ["camera-denied", { cameraPermission: "blocked" }, "Snapline needs the camera"],
  ]) {
    await setDeviceState(page, deviceState);
    await getTab(page, "Camera").click();
    await saveWhenVisible(getText(page, expectedText), name);
    await getButton(page, "Close camera").click();
  }
});

test("camera while the projects load", async ({ page }) => {
  await holdRequests(page, "/projects");
  await openCamera(page, DEMO_OWNER);
  await saveWhenVisible(page.getByRole("progressbar", { name: "Starting the camera" }), "camera-loading");
});

test("camera without a project", async ({ page }) => {
  await openCamera(page, await createTestUser());
  await saveWhenVisible(getText(page, "Photos need a project"), "camera-no-project");
});

test("camera prompts", async ({ page }) => {
  const user = await createTestUser();
  await createProject(user);
  await openCamera(page, user, { freeBytes: 120e6 });
  await getButton(page, "Flash off").click();
  await getButton(page, "Zoom in").click();
  await getButton(page, "Take photo").click();
  await saveWhenVisible(getButton(page, "Free up"), "camera-prompts");
});
