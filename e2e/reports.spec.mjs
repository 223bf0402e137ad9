import { getButton, getField, getTab, getText, openProject, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { expectFirstPageToLoad, getPageImages, startDayReport } from "./support/reports.mjs";
import { uploadPhoto } from "../dev/testing/apiData.mjs";
import { createTestImage } from "../dev/testing/imageInspection.mjs";
import { readPdfPages } from "../dev/testing/pdfInspection.mjs";
import { createReportAuthor } from "../dev/testing/reportData.mjs";

// Each photo has a gray level of its own, which identifies it in the PDF.
const ITEMS = [
  { title: "Footing forms", description: "Staked and checked for level.", grayLevel: 50 },
  { title: "Rebar mat", description: "T&M gap <a quarter inch at ⅝″ bar.", grayLevel: 100 },
  { title: "Pier footing pour", description: "Placed by Łukasz and Nguyễn.", grayLevel: 150 },
  { title: "Slab screeded", description: "Фундамент 基础", grayLevel: 200 },
];
const LOGO_ASPECT_RATIO = 4 / 3;
const CAPTURE_DATE = "2020-11-23";

async function getSharedUrl(page) {
  return (await page.waitForFunction(() => globalThis.deviceStore.getState().sharedItems[0]?.url)).jsonValue();
}

test.beforeEach(async ({ page }) => {
  const { user, project } = await createReportAuthor();
  for (const [index, { grayLevel }] of ITEMS.entries()) {
    const bytes = await createTestImage({
      width: 1200,
      height: 600,
      color: { r: grayLevel, g: grayLevel, b: grayLevel },
    });
    const capturedAt = `${CAPTURE_DATE}T09:0${index}:00-08:00`;
    await uploadPhoto(user, project, { bytes, capturedAt, caption: `Caption ${index + 1}` });
  }
  await signIn(page, user);
  await openProject(page, project.name);
});

test("acceptance check 8: the shared PDF shows the logo and 4 captioned photos", async ({ page, request }) => {
  test.slow();
  await getTab(page, "Reports").click();
  await getButton(page, "New report").click();
  await getField(page, "Report title").fill("Foundation inspection");
  await getButton(page, "Add photos").click();
  await page
    .getByRole("checkbox", { name: /^All photos from/ })
    .last()
    .click();
  await getButton(page, "Add 4 photos").click();
  for (const [index, { title, description }] of ITEMS.entries()) {
    await getText(page, `${index + 1}. Caption ${index + 1}`).click();
    await getField(page, "Title").fill(title);
    await getField(page, "Description").fill(description);
    await getButton(page, "Save").click();
    await expect(page.getByRole("dialog")).toBeHidden();
  }
  await getButton(page, "Generate PDF").click();
  await getButton(page, "Share link").click();

  // `request` shares neither tokens nor storage with the page.
  const response = await request.get(await getSharedUrl(page));
  const pdfPages = await readPdfPages(await response.body());

  expect(pdfPages).toHaveLength(2);
  for (const [pageIndex, { text, images }] of pdfPages.entries()) {
    const expectedItems = ITEMS.slice(2 * pageIndex, 2 * pageIndex + 2);
    const [logo, ...photos] = images;
    expect(logo.width / logo.height).toBeCloseTo(LOGO_ASPECT_RATIO);
    expect(photos.map(({ meanColor }) => Math.round(meanColor[1] / 50) * 50)).toEqual(
      expectedItems.map((item) => item.grayLevel),
    );
    for (const { title, description } of expectedItems) expect(text).toContain(`${title} ${description}`);
  }
});

test("today's report reaches the share sheet in four taps from an open project", async ({ page }) => {
  await page.clock.setSystemTime(`${CAPTURE_DATE}T17:00:00-08:00`);

  await getTab(page, "Reports").click();
  await getButton(page, "Today’s report").click();
  await getButton(page, "Generate PDF").click();
  await getButton(page, "Share link").click();

  expect(await getSharedUrl(page)).toContain("/r/");
});

test("the Report Viewer shows the pages", async ({ page }) => {
  await startDayReport(page);

  await getButton(page, "Generate PDF").click();

  await expect(getPageImages(page)).toHaveCount(2);
  await expectFirstPageToLoad(page);
});

test("the Report Viewer requests a page again after it failed to load", async ({ page }) => {
  await page.route("**/pages/1?*", (route) => route.abort(), { times: 1 });
  await startDayReport(page);
  const failedRequest = page.waitForEvent("requestfailed", (request) => request.url().includes("/pages/1?"));

  await getButton(page, "Generate PDF").click();
  await failedRequest;

  await expectFirstPageToLoad(page);
});

test("dragging a handle reorders the photos", async ({ page }) => {
  await startDayReport(page);
  const handles = page.getByTestId("drag-handle");
  await handles.first().hover();
  const target = await handles.nth(2).boundingBox();

  await page.mouse.down();
  await expect(handles.first().locator("..")).not.toHaveCSS("box-shadow", "none");
  await page.mouse.move(target.x + target.width / 2, target.y + target.height / 2, { steps: 30 });
  await page.mouse.up();

  await expect(getText(page, "3. Caption 1")).toBeVisible();
});

test("a draft survives a restart", async ({ page }) => {
  await startDayReport(page);
  await getField(page, "Report title").fill("Punch list");
  await getButton(page, "Back").click();
  await getTab(page, "Reports").click();
  await expect(getText(page, "Punch list")).toBeVisible();

  await page.reload();

  await expect(getButton(page, /^Punch list/)).toContainText("4 photos");
});
