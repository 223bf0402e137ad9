import { createReportAuthor } from "../../dev/testing/reportData.mjs";
import { getButton, getText, setDeviceState } from "../support/app.mjs";
import { copyDemoPhotos, DEMO_OWNER, DEMO_PROJECT_NAME, DEMO_VIEWER } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { expectFirstPageToLoad, openReportsTab, startDayReport } from "../support/reports.mjs";
import { holdRequests } from "../support/requests.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveWhenVisible } from "../support/stateScreenshots.mjs";

const REPORT_STATES = [
  { name: "report-outdated", fields: { status: "draft" }, text: "This PDF is out of date" },
  { name: "report-regeneration-failed", fields: { status: "failed" }, text: "This is the previous one" },
  { name: "report-failed", fields: { status: "failed", pdf: null }, text: "Couldn’t generate the PDF" },
  { name: "report-not-generated", fields: { status: "draft", pdf: null }, text: "No PDF yet" },
  { name: "report-generating", fields: { status: "generating", renderedItemCount: 4 }, text: "Generating your PDF" },
];

test.beforeEach(emulatePhone);

async function openDemoReport(page, user) {
  await openReportsTab(page, user, DEMO_PROJECT_NAME);
  await getButton(page, /^Weekly progress/).click();
}

test("a shared report", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  await copyDemoPhotos(user, project, 6);
  await openReportsTab(page, user, project.name);
  await startDayReport(page);
  await getButton(page, "Generate PDF").click();
  await getButton(page, "Share link").click();
  await getButton(page, "Revoke").waitFor();
  await expectFirstPageToLoad(page);
  await saveScreenshots(page, "report-viewer");
  await saveSheetScreenshots(page, "Revoke", "report-revoke");
  await saveSheetScreenshots(page, "Report options", "report-options");
  await getButton(page, "Report options").click();
  await saveSheetScreenshots(page, "Delete", "report-delete");
});

test("the statuses of a report", async ({ page }) => {
  let overrides;
  await page.route(`*://*:${new URL(process.env.TEST_API_URL).port}/reports/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await openDemoReport(page, DEMO_OWNER);
  await expectFirstPageToLoad(page);

  for (const { name, fields, text } of REPORT_STATES) {
    overrides = fields;
    // Reconnecting refetches the report.
    await setDeviceState(page, { isOnline: false });
    await setDeviceState(page, { isOnline: true });
    await saveWhenVisible(getText(page, text), name);
  }
  // The app polls a generating report, so a request can be in flight when the page closes.
  await page.unrouteAll({ behavior: "ignoreErrors" });
});

test("a Viewer, while the pages load, after an error, and offline", async ({ page }) => {
  const failRequests = await holdRequests(page, "/pages");
  await openDemoReport(page, DEMO_VIEWER);
  await saveWhenVisible(getButton(page, "Share PDF"), "report-viewer-loading");
  failRequests();
  await saveWhenVisible(getText(page, "Couldn’t load the pages"), "report-viewer-error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await expectFirstPageToLoad(page);
  await saveScreenshots(page, "report-viewer-read-only");
  await getButton(page, "Back").click();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, /^Weekly progress/).click();
  await saveWhenVisible(getText(page, "will load when you have signal"), "report-viewer-offline");
});
