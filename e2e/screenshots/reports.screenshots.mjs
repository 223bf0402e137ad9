import { downloadBytes, uploadPhoto } from "../../dev/testing/apiData.mjs";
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
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, DEMO_VIEWER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

const LONGEST_TITLE = "Foundation and underslab plumbing inspection ".repeat(3).slice(0, 120);
const LONGEST_DESCRIPTION = "Rebar is tied at twelve inches on center. ".repeat(24).slice(0, 1000);
const REPORT_STATES = [
  { name: "report-outdated", fields: { status: "draft" }, text: "doesn’t have the latest changes" },
  { name: "report-regeneration-failed", fields: { status: "failed" }, text: "This is the previous one" },
  { name: "report-failed", fields: { status: "failed", pdf: null }, text: "Couldn’t generate the PDF" },
  { name: "report-not-generated", fields: { status: "draft", pdf: null }, text: "No PDF yet" },
  { name: "report-generating", fields: { status: "generating", renderedItemCount: 4 }, text: "Generating your PDF" },
];

const getApiPattern = (path) => `*://*:${new URL(process.env.TEST_API_URL).port}${path}`;

test.beforeEach(emulatePhone);

async function saveSheet(page, buttonName, screenshotName) {
  await getButton(page, buttonName).first().click();
  await saveScreenshots(page, screenshotName);
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toBeHidden();
}

async function waitForFirstPage(page) {
  await page
    .getByTitle("Report pages")
    .contentFrame()
    .getByRole("img")
    .first()
    .evaluate((image) => image.decode());
}

async function openDemoReport(page, user) {
  await signIn(page, user);
  await openProject(page, "Alder Street Residence");
  await getTab(page, "Reports").click();
  await getButton(page, /^Weekly progress/).click();
}

test("building and sharing a report", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
  await getTab(page, "Reports").click();
  await getButton(page, "New report").click();
  await saveScreenshots(page, "report-builder-empty");
  await getField(page, "Report title").fill("Punch list");
  await getButton(page, "Add photos").click();
  for (const index of [0, 2])
    await page
      .getByRole("checkbox", { name: /^Photo by/ })
      .nth(index)
      .click();
  await saveScreenshots(page, "report-photo-picker");
  await getButton(page, "Add 2 photos").click();
  await getButton(page, "Back").click();
  await getButton(page, "Today’s report").click();
  await getButton(page, "Generate PDF").waitFor();
  await saveScreenshots(page, "report-builder");
  await saveSheet(page, /^2\. /, "report-item");
  await getButton(page, "Generate PDF").click();
  await getButton(page, "Share link").click();
  await waitForFirstPage(page);
  await saveScreenshots(page, "report-viewer");
  await saveSheet(page, "Report options", "report-options");
  await saveSheet(page, "Revoke", "report-revoke");
  await getButton(page, "Back").click();
  await saveScreenshots(page, "report-list");

  await getButton(page, /^Project settings$/i).click();
  await getButton(page, /^Share a gallery link/).click();
  await saveScreenshots(page, "share-link-create");
  await saveSheet(page, "Create link", "share-link-created");
  await saveScreenshots(page, "share-link-list");
});

test("history, and a draft with a pending photo", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Harbor Point Tower");
  await getTab(page, "Reports").click();
  await saveScreenshots(page, "report-list-empty");
  await getButton(page, "Back").click();
  await openProject(page, "Alder Street Residence");
  await getPhotoCells(page).first().click();
  await saveSheet(page, /^History/, "photo-history");
  await getButton(page, "Back").click();
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page);
  await getPhotoCells(page, "Pending").click();
  await getButton(page, "Add to report").click();
  await saveScreenshots(page, "report-builder-pending");
  await getButton(page, "Back").click();
  await saveSheet(page, "Add to report", "report-add-to-draft");
});

test("the states of a report", async ({ page }) => {
  let overrides;
  await page.route(getApiPattern("/reports/*"), async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await openDemoReport(page, DEMO_OWNER);
  await waitForFirstPage(page);

  for (const { name, fields, text } of REPORT_STATES) {
    overrides = fields;
    // Reconnecting refetches the report.
    await setDeviceState(page, { isOnline: false });
    await setDeviceState(page, { isOnline: true });
    await getText(page, text).waitFor();
    await saveScreenshots(page, name);
  }
});

test("a Viewer, while the pages load, after an error, and offline", async ({ page }) => {
  const pendingRoutes = [];
  await page.route(getApiPattern("/reports/*/pages"), (route) => pendingRoutes.push(route));
  await openDemoReport(page, DEMO_VIEWER);
  await saveScreenshots(page, "report-viewer-loading");
  await expect(async () => {
    await pendingRoutes.pop()?.abort();
    await expect(getButton(page, "Retry")).toBeVisible({ timeout: 500 });
  }).toPass();
  await saveScreenshots(page, "report-viewer-error");
  await page.unrouteAll();
  await getButton(page, "Retry").click();
  await waitForFirstPage(page);
  await saveScreenshots(page, "report-viewer-read-only");
  await getButton(page, "Back").click();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, /^Weekly progress/).click();
  await saveScreenshots(page, "report-viewer-offline");
});

test("the longest texts, and the Free plan", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const photo = await uploadPhoto(user, project, { bytes: await downloadBytes(user, "/dev/camera-frames/0") });
  const items = [{ photoId: photo.id, title: LONGEST_TITLE, description: LONGEST_DESCRIPTION }];
  const report = await generateReport(user, project, [], { title: LONGEST_TITLE, items });
  await signIn(page, user);
  await openProject(page, project.name);
  await getTab(page, "Reports").click();
  await saveScreenshots(page, "report-list-long");
  await getButton(page, new RegExp(`^${LONGEST_TITLE}`)).click();
  await waitForFirstPage(page);
  await saveScreenshots(page, "report-viewer-long");
  await getButton(page, "Report options").click();
  await getButton(page, /^Edit/).click();
  await saveScreenshots(page, "report-builder-long");
  await saveSheet(page, /^1\. /, "report-item-long");

  await user.http.delete(`/reports/${report.id}`);
  await setPlan(user, "free");
  await getButton(page, "Back").click();
  await getText(page, "No longer available").waitFor();
  await saveScreenshots(page, "report-deleted");
  await getButton(page, "Back").click();
  await getButton(page, "See plans").waitFor();
  await saveScreenshots(page, "report-list-locked");
});
