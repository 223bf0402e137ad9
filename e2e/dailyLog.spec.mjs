import { getButton, getTab, getText, openProject, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, uploadPhoto } from "../dev/testing/apiData.mjs";
import { setPlan } from "../dev/testing/plans.mjs";

test("Make report opens the Report Builder with the photos of that day", async ({ page }) => {
  const user = await createTestUser();
  await setPlan(user, "essential");
  const project = await createProject(user);
  await uploadPhoto(user, project, { capturedAt: "2024-11-23T16:09:00-08:00", caption: "Slab poured" });
  await uploadPhoto(user, project, { capturedAt: "2024-11-24T08:00:00-08:00", caption: "Forms stripped" });
  await signIn(page, user);
  await openProject(page, project.name);
  await getTab(page, "Daily Log").click();

  await getButton(page, "Make report of Sat 23 Nov 2024").click();

  await expect(getText(page, "Slab poured")).toBeVisible();
  await expect(getText(page, "Forms stripped")).toHaveCount(0);
});
