import { create as createAxios } from "axios";

import { downloadPhoto, listPhotos } from "../../dev/testing/apiData.mjs";
import { createGalleryLink } from "../../dev/testing/reportData.mjs";
import { test } from "../support/fixtures.mjs";
import { DEMO_OWNER, saveWebPageScreenshots } from "../support/screenshots.mjs";

async function logIn(credentials) {
  const baseURL = process.env.TEST_API_URL;
  const { accessToken } = (await createAxios({ baseURL }).post("/auth/login", credentials)).data;
  return { http: createAxios({ baseURL, headers: { Authorization: `Bearer ${accessToken}` } }) };
}

test("public pages", async ({ page }) => {
  const user = await logIn(DEMO_OWNER);
  const project = (await user.http.get("/projects")).data.items.find(({ role }) => role === "owner");
  const link = await createGalleryLink(user, project);
  const [photo] = await listPhotos(user, project);

  await page.goto(link.shareUrl, { waitUntil: "networkidle" });
  await saveWebPageScreenshots(page, "public-gallery");
  await page.getByRole("listitem").nth(1).click();
  await page
    .getByRole("dialog")
    .getByRole("img")
    .evaluate((image) => image.decode());
  await saveWebPageScreenshots(page, "public-lightbox");

  await user.http.delete(`/gallery-links/${link.id}`);
  await page.reload();
  await saveWebPageScreenshots(page, "public-unavailable");

  await page.goto(`${process.env.TEST_API_URL}/verify`);
  const file = { name: "photo.jpg", mimeType: "image/jpeg", buffer: await downloadPhoto(user, photo) };
  await page.getByLabel("Choose a file").setInputFiles(file);
  await page.getByText("Original photo").waitFor();
  await saveWebPageScreenshots(page, "public-verify");
  await page.getByLabel("Choose a file").setInputFiles({ ...file, buffer: file.buffer.subarray(1) });
  await page.getByText("No match").waitFor();
  await saveWebPageScreenshots(page, "public-verify-no-match");
});
