import { getButton, getTab, openApp, openProject, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";
import { createReportAuthor } from "../dev/testing/reportData.mjs";

const HOUR_MS = 60 * 60_000;

// It is about noon in the phone's time zone, so the date cannot change during a test. Etc zones invert the sign.
const utcOffsetHours = 12 - new Date().getUTCHours();
test.use({ timezoneId: `Etc/GMT${utcOffsetHours < 0 ? "+" : "-"}${Math.abs(utcOffsetHours)}` });

function formatPhoneTime() {
  const utcOffset = `${utcOffsetHours < 0 ? "-" : "+"}${String(Math.abs(utcOffsetHours)).padStart(2, "0")}:00`;
  return new Date(Date.now() + utcOffsetHours * HOUR_MS).toISOString().replace("Z", utcOffset);
}

/** Launches the app as `user`, who has signed in before, and counts the taps from then on. */
async function launchApp(page, user) {
  await signIn(page, user);
  await page.addInitScript(() => {
    globalThis.tapCount = 0;
    addEventListener("pointerdown", () => globalThis.tapCount++, { capture: true });
  });
  await openApp(page);
}

const getTapCount = (page) => page.evaluate(() => globalThis.tapCount);
const getSharedItems = (page) => page.evaluate(() => globalThis.deviceStore.getState().sharedItems);

test("two taps from launch save a photo in the project of the current site", async ({ page }) => {
  const user = await createTestUser();
  const siteProject = await createProject(user, { centerLat: 45.52306, centerLng: -122.67648 });
  await createProject(user, { name: "Harbor Point" });
  await launchApp(page, user);

  await getTab(page, "Camera").click();
  await expect(getButton(page, new RegExp(`^Project: ${siteProject.name}`))).toBeVisible();
  await getButton(page, "Take photo").click();

  await expect.poll(() => listPhotos(user, siteProject)).toHaveLength(1);
  expect(await getTapCount(page)).toBe(2);
});

test("at most six taps from launch open the share sheet for today's report", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  await uploadPhoto(user, project, { capturedAt: formatPhoneTime() });
  await launchApp(page, user);

  await openProject(page, project.name);
  await getTab(page, "Reports").click();
  await getButton(page, "Today’s report").click();
  await getButton(page, "Generate PDF").click();
  await getButton(page, "Share link").click();

  await expect.poll(() => getSharedItems(page)).toMatchObject([{ url: expect.stringContaining("/r/") }]);
  expect(await getTapCount(page)).toBeLessThanOrEqual(6);
});
