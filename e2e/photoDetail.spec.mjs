import { getPhotoCells, getText, openProject, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { dragFingers } from "./support/gestures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";

test.use({ hasTouch: true });

test.beforeEach(async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await uploadPhoto(user, project, { caption: "Older photo" });
  await uploadPhoto(user, project, { caption: "Newer photo" });
  await signIn(page, user);
  await openProject(page, project.name);
  await getPhotoCells(page).first().click();
  await expect(page.getByRole("slider").locator("img").first()).toBeVisible();
});

test("a swipe moves to the next photo", async ({ page }) => {
  await dragFingers(page, [{ from: [360, 200], to: [20, 200] }]);

  await expect(getText(page, "Older photo")).toBeVisible();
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
