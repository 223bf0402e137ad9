import { create as createAxios } from "axios";

import { downloadPhoto, listPhotos } from "../../dev/testing/apiData.mjs";
import { createGalleryLink } from "../../dev/testing/reportData.mjs";
import { test } from "../support/fixtures.mjs";
import { DEMO_OWNER, saveScreenshots } from "../support/screenshots.mjs";

const VIEWPORTS = { narrow: { width: 390, height: 844 }, wide: { width: 1280, height: 800 } };

async function logIn(credentials) {
  const baseURL = process.env.TEST_API_URL;
  const { accessToken } = (await createAxios({ baseURL }).post("/auth/login", credentials)).data;
  return { http: createAxios({ baseURL, headers: { Authorization: `Bearer ${accessToken}` } }) };
}

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test(`public pages, ${viewportName}`, async ({ page }) => {
    const user = await logIn(DEMO_OWNER);
    const project = (await user.http.get("/projects")).data.items.find(({ role }) => role === "owner");
    const link = await createGalleryLink(user, project);
    const [photo] = await listPhotos(user, project);
    await page.setViewportSize(viewport);

    await page.goto(link.shareUrl, { waitUntil: "networkidle" });
    await saveScreenshots(page, `public-gallery-${viewportName}`);
    await page.getByRole("listitem").nth(1).click();
    await page
      .getByRole("dialog")
      .getByRole("img")
      .evaluate((image) => image.decode());
    await saveScreenshots(page, `public-lightbox-${viewportName}`);

    await user.http.delete(`/gallery-links/${link.id}`);
    await page.reload();
    await saveScreenshots(page, `public-unavailable-${viewportName}`);

    await page.goto(`${process.env.TEST_API_URL}/verify`);
    const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await downloadPhoto(user, photo) };
    await page.getByLabel("Choose a file").setInputFiles(file);
    await page.getByText("Original photo").waitFor();
    await saveScreenshots(page, `public-verify-${viewportName}`);
    await page.getByLabel("Choose a file").setInputFiles({ ...file, buffer: file.buffer.subarray(1) });
    await page.getByText("No match").waitFor();
    await saveScreenshots(page, `public-verify-no-match-${viewportName}`);
  });
}
