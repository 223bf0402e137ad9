// Creates and reads versions through the API at TEST_API_URL.
import { createHash, randomUUID } from "node:crypto";

import { downloadBytes } from "./apiData.mjs";

export async function uploadVersion(user, photo, fields) {
  const bytes = await downloadBytes(user, "/dev/camera-frames/1");
  const sha256 = createHash("sha256").update(bytes).digest("hex");
  const formData = new FormData();
  Object.entries({ id: randomUUID(), kind: "markup", sha256, ...fields }).forEach((entry) => formData.append(...entry));
  formData.append("file", new File([bytes], "version.jpg"));
  return (await user.http.post(`/photos/${photo.id}/versions`, formData)).data;
}

export const listVersions = async (user, photo) => (await user.http.get(`/photos/${photo.id}/versions`)).data.items;
