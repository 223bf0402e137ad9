import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, DEMO_VIEWER, emulateDevice, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulateDevice);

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

test("the states of the Report Viewer", async ({ page }) => {
  await signIn(page, DEMO_VIEWER);
  await openProject(page, "Alder Street Residence");
  await getTab(page, "Reports").click();
  let overrides = { status: "generating", renderedItemCount: 4, pdf: null };
  await page.route(`*://*:${new URL(process.env.TEST_API_URL).port}/reports/*`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), ...overrides } });
  });
  await getButton(page, /^Weekly progress/).click();
  await page.getByText("Generating your PDF").waitFor();
  await saveScreenshots(page, "report-generating");
  overrides = {};
  await waitForFirstPage(page);
  await saveScreenshots(page, "report-viewer-read-only");
});
