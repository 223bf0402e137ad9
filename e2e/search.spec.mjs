import { getField, getPhotoCells, getTab, getText, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";
import { setPlan } from "../dev/testing/plans.mjs";

/** The same time of day `dayCount` days ago, in the phone's time zone. */
const getPastTime = (page, dayCount) =>
  page.evaluate((count) => new Date(new Date().setDate(new Date().getDate() - count)).toISOString(), dayCount);

test("acceptance 9: a date search returns only last week's photos", async ({ page }) => {
  const user = await createTestUser();
  await setPlan(user, "essential");
  const project = await createProject(user);
  for (const [tag, dayCount] of Object.entries({ Garage: 0, Basement: 7, Porch: 61 })) {
    const capturedAt = await getPastTime(page, dayCount);
    await uploadPhoto(user, project, { caption: "foundation", tags: [tag], capturedAt });
  }
  await signIn(page, user);

  await getTab(page, "Search").click();
  await getField(page, "Search photos").fill("last week's foundation photos");

  await expect(getText(page, /^Foundation, \d/)).toBeVisible();
  await expect(getPhotoCells(page)).toHaveCount(1);
  await getPhotoCells(page).click();
  await expect(getText(page, "Basement")).toBeVisible();
});
