import { uploadPhoto } from "../../dev/testing/apiData.mjs";
import { createReportAuthor, generateReport } from "../../dev/testing/reportData.mjs";
import { getButton, openProject, signIn } from "../support/app.mjs";
import { test } from "../support/fixtures.mjs";
import { LONGEST_TITLE } from "../support/reports.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { openSheet, saveSheetScreenshots } from "../support/sheetScreenshots.mjs";

test.beforeEach(emulatePhone);

test("the links in Project Settings", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const report = await generateReport(user, project, [await uploadPhoto(user, project)], { title: LONGEST_TITLE });
  await user.http.post(`/reports/${report.id}/share`);
  await signIn(page, user);
  await openProject(page, project.name);
  await getButton(page, /^Project settings$/i).click();

  await openSheet(page, /^Share a gallery link/);
  await saveScreenshots(page, "share-link-create");
  await saveSheetScreenshots(page, "Create link", "share-link-created");
  await saveScreenshots(page, "share-link-list", { scrollTo: getButton(page, /^All photos/) });
  await saveSheetScreenshots(page, new RegExp(`^${LONGEST_TITLE}`), "share-link-long");
});
