import { uploadPhoto } from "../../dev/testing/apiData.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";
import { createReportAuthor, generateReport } from "../../dev/testing/reportData.mjs";
import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { copyDemoPhotos, DEMO_OWNER, DEMO_PROJECT_NAME, DEMO_VIEWER } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { getCheckbox } from "../support/gallery.mjs";
import {
  expectFirstPageToLoad,
  LONGEST_DESCRIPTION,
  LONGEST_TITLE,
  openReportsTab,
  startDayReport,
} from "../support/reports.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveQueryStates, saveWhenVisible } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

// A draft is only on the phone, so this test leaves the demo data unchanged.
test("building a report", async ({ page }) => {
  await openReportsTab(page, DEMO_OWNER, DEMO_PROJECT_NAME);
  await getButton(page, "New report").click();
  await saveWhenVisible(getText(page, "Change logo"), "report-builder-empty");
  await getField(page, "Report title").fill("Punch list");
  await getButton(page, "Add photos").click();
  const photoCheckboxes = getCheckbox(page, /^Photo by/);
  for (const index of [0, 2]) await photoCheckboxes.nth(index).click();
  await saveScreenshots(page, "report-photo-picker");
  await getButton(page, "Add 2 photos").click();
  await saveSheetScreenshots(page, "Discard draft", "report-draft-discard");
  await getButton(page, "Back").click();
  await saveWhenVisible(getButton(page, /^Weekly progress/), "report-list");

  await startDayReport(page);
  await saveScreenshots(page, "report-builder");
  await saveSheetScreenshots(page, /^1\. /, "report-item");
});

test("an empty project, and a draft with a pending photo", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  await openReportsTab(page, user, project.name);
  await saveWhenVisible(getText(page, "No reports yet"), "report-list-empty");
  await getButton(page, "New report").click();
  await getButton(page, "Add photos").click();
  await saveWhenVisible(getText(page, "No photos to add"), "report-photo-picker-empty");
  await getButton(page, "Back").click();
  await getButton(page, "Generate PDF").waitFor();
  await getButton(page, "Back").click();

  await getTab(page, "Photos").click();
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page);
  await getPhotoCells(page, "Pending").click();
  await getButton(page, "Add to report").click();
  await saveWhenVisible(getText(page, "Waiting for 1 photo"), "report-builder-pending");
  await getButton(page, "Back").click();
  await saveSheetScreenshots(page, "Add to report", "report-add-to-draft");
});

test("a draft with a deleted photo", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const [photo] = await copyDemoPhotos(user, project, 2);
  await openReportsTab(page, user, project.name);
  await startDayReport(page);
  await user.http.delete(`/photos/${photo.id}`);
  await getButton(page, "Generate PDF").click();
  await saveWhenVisible(getButton(page, "Remove"), "report-builder-error");
});

test("the list before it has loaded", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const openScreen = () => openReportsTab(page, user, project.name);
  await saveQueryStates(page, "report-list", `/projects/${project.id}/reports`, openScreen);
});

test("a Viewer's list", async ({ page }) => {
  await openReportsTab(page, DEMO_VIEWER, DEMO_PROJECT_NAME);
  await saveWhenVisible(getButton(page, /^Weekly progress/), "report-list-viewer");
});

test("the longest texts, and the Free plan", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const photo = await uploadPhoto(user, project);
  const items = [{ photoId: photo.id, title: LONGEST_TITLE, description: LONGEST_DESCRIPTION }];
  const report = await generateReport(user, project, [], { title: LONGEST_TITLE, items });
  await openReportsTab(page, user, project.name);
  await saveWhenVisible(getText(page, LONGEST_TITLE), "report-list-long");
  await getText(page, LONGEST_TITLE).click();
  await expectFirstPageToLoad(page);
  await saveScreenshots(page, "report-viewer-long");
  await getButton(page, "Report options").click();
  await getButton(page, /^Edit/).click();
  await page.getByRole("dialog").waitFor({ state: "detached" });
  await saveScreenshots(page, "report-builder-long");
  await saveSheetScreenshots(page, /^1\. /, "report-item-long");

  await user.http.delete(`/reports/${report.id}`);
  await setPlan(user, "free");
  await getButton(page, "Back").click();
  await saveWhenVisible(getText(page, "No longer available"), "report-deleted");
  await getButton(page, "Back").click();
  await saveWhenVisible(getButton(page, "See plans"), "report-list-locked");
});

test("a photo's history", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, DEMO_PROJECT_NAME);
  await getPhotoCells(page).first().click();
  await saveSheetScreenshots(page, /^History/, "photo-history");
});
