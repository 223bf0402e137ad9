import { getButton, getPhotoCells, getText, openProject, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { dragFingers } from "./support/gestures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";

let user;
let project;

const swipeLeft = (page) => dragFingers(page, [{ from: [360, 200], to: [20, 200] }]);

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  user = await createTestUser();
  project = await createProject(user);
  await uploadPhoto(user, project, { caption: "Footing", capturedAt: "2025-09-01T08:00:00Z" });
  await uploadPhoto(user, project, { caption: "Joists", capturedAt: "2025-09-02T08:00:00Z" });
  await uploadPhoto(user, project, { caption: "Ridge", capturedAt: "2025-09-03T08:00:00Z" });
  await signIn(page, user);
  await openProject(page, project.name);
  await getPhotoCells(page).first().click();
  await expect(page.getByRole("slider").locator("img").first()).toBeVisible();
  // The pager accepts gestures once it has measured itself, which moves the next photo out of view.
  await expect(page.getByRole("slider").locator("img").last()).not.toBeInViewport();
});

test("a swipe moves to the next photo", async ({ page }) => {
  await swipeLeft(page);

  await expect(getText(page, "Joists")).toBeVisible();
});

test("a swipe after a deletion moves to the next photo", async ({ page }) => {
  await getButton(page, "Delete").click();
  await getButton(page, "Delete photo").click();
  await expect(getText(page, "Joists")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);

  await swipeLeft(page);

  await expect(getText(page, "Footing")).toBeVisible();
});

test("a swipe after a newer photo joins the list moves to the next photo", async ({ page }) => {
  await uploadPhoto(user, project, { caption: "Shingles" });
  await expect(getText(page, "2 of 4")).toBeVisible();

  await swipeLeft(page);

  await expect(getText(page, "Joists")).toBeVisible();
});

test("a pinch enlarges the photo", async ({ page }) => {
  const image = page.getByRole("slider").locator("img").first();
  const initialWidth = (await image.boundingBox()).width;

  await dragFingers(page, [
    { from: [160, 200], to: [60, 200] },
    { from: [230, 200], to: [330, 200] },
  ]);

  await expect.poll(async () => (await image.boundingBox()).width).toBeGreaterThan(initialWidth * 1.5);
});
