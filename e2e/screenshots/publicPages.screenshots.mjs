import { createProject, downloadBytes, downloadPhoto, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { createGalleryLink, createReportAuthor, generateReport } from "../../dev/testing/reportData.mjs";
import { getText } from "../support/app.mjs";
import { copyDemoPhotos } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { LONGEST_DESCRIPTION, LONGEST_TITLE } from "../support/reports.mjs";
import { saveWebPageScreenshots } from "../support/screenshots.mjs";

async function openLightbox(page, photoIndex) {
  await page.getByRole("listitem").nth(photoIndex).click();
  const image = page.getByRole("dialog").getByRole("img");
  await image.evaluate((element) => element.decode());
}

test("a gallery link", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const link = await createGalleryLink(user, project);
  await page.goto(link.shareUrl);
  await saveWebPageScreenshots(page, "public-gallery-empty");

  await copyDemoPhotos(user, project, 16);
  await page.reload({ waitUntil: "networkidle" });
  await saveWebPageScreenshots(page, "public-gallery");
  await openLightbox(page, 1);
  await saveWebPageScreenshots(page, "public-lightbox");

  await user.http.delete(`/gallery-links/${link.id}`);
  await page.keyboard.press("ArrowRight");
  await getText(page, "This photo didn’t load").waitFor();
  await saveWebPageScreenshots(page, "public-lightbox-error");
  await page.reload();
  await saveWebPageScreenshots(page, "public-unavailable");
});

test("a gallery link with the longest texts", async ({ page }) => {
  const { user } = await createReportAuthor();
  await user.http.put("/me/company", { name: LONGEST_DISPLAY_NAME, contactLine: LONGEST_TITLE });
  const project = await createProject(user, { name: LONGEST_PROJECT_NAME, address: LONGEST_DESCRIPTION.slice(0, 200) });
  const photo = await uploadPhoto(user, project, { caption: LONGEST_DESCRIPTION, tags: [LONGEST_TITLE.slice(0, 40)] });
  const link = await createGalleryLink(user, project);

  await page.goto(`${link.shareUrl}?endDate=${photo.localDate}`, { waitUntil: "networkidle" });
  await saveWebPageScreenshots(page, "public-gallery-long");
  await openLightbox(page, 0);
  await saveWebPageScreenshots(page, "public-lightbox-long");
});

test("the verification page", async ({ page }) => {
  const { user, project } = await createReportAuthor();
  const [photo] = await copyDemoPhotos(user, project, 1);
  const report = await generateReport(user, project, [photo]);
  const photoBytes = await downloadPhoto(user, photo);

  async function verifyFile(name, buffer, expectedHeading) {
    await page.getByLabel("Choose a file").setInputFiles({ name, mimeType: "application/octet-stream", buffer });
    await page.getByRole("status").getByRole("heading", { name: expectedHeading }).waitFor();
  }

  await page.goto(`${process.env.TEST_API_URL}/verify`);
  await saveWebPageScreenshots(page, "public-verify-empty");
  await verifyFile("photo.jpg", photoBytes, "photo");
  await saveWebPageScreenshots(page, "public-verify");
  await verifyFile(`${LONGEST_TITLE}.pdf`, await downloadBytes(user, `/reports/${report.id}/pdf`), "Report");
  await saveWebPageScreenshots(page, "public-verify-report");
  await verifyFile("photo.jpg", photoBytes.subarray(1), "No match");
  await saveWebPageScreenshots(page, "public-verify-no-match");
  await page.context().setOffline(true);
  await verifyFile("photo.jpg", photoBytes, "We couldn’t check this file");
  await saveWebPageScreenshots(page, "public-verify-error");
});
