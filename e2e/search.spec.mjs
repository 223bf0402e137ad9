import { getField, getPhotoCells, getTab, getText, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";
import { setPlan } from "../dev/testing/plans.mjs";

const PHONE_TIME = "2024-06-12T12:00:00-07:00";
const CAPTURE_TIMES_BY_TAG = {
  Garage: "2024-06-12T09:00:00-07:00",
  Basement: "2024-06-05T09:00:00-07:00",
  Porch: "2024-04-12T09:00:00-07:00",
};

test("acceptance 9: a date search returns only last week's photos", async ({ page }) => {
  const user = await createTestUser();
  await setPlan(user, "essential");
  const project = await createProject(user);
  for (const [tag, capturedAt] of Object.entries(CAPTURE_TIMES_BY_TAG)) {
    await uploadPhoto(user, project, { caption: "foundation", tags: [tag], capturedAt });
  }
  await signIn(page, user);
  await page.clock.setSystemTime(PHONE_TIME);

  await getTab(page, "Search").click();
  await getField(page, "Search photos").fill("last week's foundation photos");

  await expect(getText(page, /^Foundation, \d/)).toBeVisible();
  await expect(getPhotoCells(page)).toHaveCount(1);
  await getPhotoCells(page).click();
  await expect(getText(page, "Basement")).toBeVisible();
});
