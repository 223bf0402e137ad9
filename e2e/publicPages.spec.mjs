import { randomBytes } from "node:crypto";
import { readFile } from "node:fs/promises";

import { AxeBuilder } from "@axe-core/playwright";

import { getButton } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { downloadBytes, downloadPhoto, uploadPhoto } from "../dev/testing/apiData.mjs";
import { createBulkPhotos } from "../dev/testing/bulkPhotos.mjs";
import { createGalleryLink, createReportAuthor, generateReport } from "../dev/testing/reportData.mjs";

let user, project, photo;

const findAccessibilityViolations = async (page) => (await new AxeBuilder({ page }).analyze()).violations;

test.beforeEach(async () => {
  ({ user, project } = await createReportAuthor());
  photo = await uploadPhoto(user, project, {
    caption: "Rebar at <grid B>",
    capturedAt: "2020-11-23T16:09:00-08:00",
    headingDeg: 47,
  });
});

test.describe("a gallery link", () => {
  const openGallery = async (page) => page.goto((await createGalleryLink(user, project)).shareUrl);
  const openLightbox = (page) => page.getByRole("link", { name: photo.caption }).click();

  test("shows a photo's metadata in the lightbox", async ({ page }) => {
    await openGallery(page);

    await openLightbox(page);

    await expect(page.getByRole("dialog")).toContainText(/Rebar at <grid B>.*2020-11-23 16:09 -08:00.*47° NE/s);
  });

  test("moves through the photos with the arrow keys", async ({ page }) => {
    await uploadPhoto(user, project, { caption: "Newer photo" });
    await openGallery(page);
    await openLightbox(page);

    await page.keyboard.press("ArrowLeft");

    await expect(page.getByRole("dialog")).toContainText("Newer photo");
    await expect(getButton(page, "Previous photo")).toBeDisabled();
  });

  test("says so in the lightbox when a photo fails to load", async ({ page }) => {
    await openGallery(page);
    await user.http.delete(`/photos/${photo.id}`);

    await openLightbox(page);

    await expect(page.getByRole("dialog").getByText("This photo didn’t load")).toBeVisible();
  });

  test("downloads the exact bytes", async ({ page }) => {
    await openGallery(page);
    await openLightbox(page);

    const downloadPromise = page.waitForEvent("download");
    await page.getByRole("link", { name: "Download photo" }).click();

    const bytes = await readFile(await (await downloadPromise).path());
    expect(bytes.equals(await downloadPhoto(user, photo))).toBe(true);
  });

  test("loads older photos as the visitor scrolls", async ({ page }) => {
    await createBulkPhotos(user, project, { photoCount: 70 });
    await openGallery(page);

    await page.keyboard.press("End");

    await expect(page.getByRole("listitem")).toHaveCount(71);
  });

  test("fits a 320 px screen with its date form", async ({ page }) => {
    await page.setViewportSize({ width: 320, height: 568 });

    await page.goto(`${(await createGalleryLink(user, project)).shareUrl}?endDate=2020-11-23`);

    expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBe(320);
  });

  test("has no accessibility violations", async ({ page }) => {
    await openGallery(page);
    const gridViolations = await findAccessibilityViolations(page);
    await openLightbox(page);

    expect([...gridViolations, ...(await findAccessibilityViolations(page))]).toEqual([]);
  });
});

test.describe("/verify", () => {
  async function chooseFile(page, buffer) {
    await page.goto(`${process.env.TEST_API_URL}/verify`);
    await page
      .getByLabel("Choose a file")
      .setInputFiles({ name: "file", mimeType: "application/octet-stream", buffer });
  }

  test("recognizes an original photo", async ({ page }) => {
    // Other tests upload the same sample image, and the page reports the first upload of a file.
    const bytes = Buffer.concat([await downloadPhoto(user, photo), randomBytes(16)]);
    await uploadPhoto(user, project, { bytes, capturedAt: photo.capturedAt });

    await chooseFile(page, bytes);

    await expect(page.getByRole("status")).toContainText(/Original photo.*2020-11-23 16:09 -08:00/s);
  });

  test("recognizes a report", async ({ page }) => {
    const report = await generateReport(user, project, [photo]);

    await chooseFile(page, await downloadBytes(user, `/reports/${report.id}/pdf`));

    await expect(page.getByRole("status")).toContainText("Snapline generated and holds exactly this PDF");
  });

  test("finds no match for a photo with one changed bit", async ({ page }) => {
    const bytes = await downloadPhoto(user, photo);
    bytes[1000] ^= 1;

    await chooseFile(page, bytes);

    await expect(page.getByRole("status")).toContainText("No match");
  });

  test("sends the server only the hash", async ({ page }) => {
    const requests = [];
    page.on("request", (request) => requests.push(`${request.method()} ${new URL(request.url()).pathname}`));

    await chooseFile(page, await downloadPhoto(user, photo));
    await page.getByText("Original photo").waitFor();

    expect(requests).toEqual(["GET /verify", `GET /verify/${photo.sha256}`]);
  });
});
