// Creates test data through the API at TEST_API_URL. Jest, Playwright and the benchmarks share it.
import { createHash, randomUUID } from "node:crypto";

import { create as createAxios } from "axios";

const PASSWORD = "correct horse battery";

export const generateEmail = () => `user-${randomUUID()}@example.com`;

export const computeSha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

/** The result's `http` is an axios instance that is authenticated as the new user. */
export async function createTestUser({ displayName = "Maria Reyes", email = generateEmail() } = {}) {
  const baseURL = process.env.TEST_API_URL;
  const { data: authResponse } = await createAxios({ baseURL }).post("/auth/signup", {
    email,
    password: PASSWORD,
    displayName,
  });
  const http = createAxios({ baseURL, headers: { Authorization: `Bearer ${authResponse.accessToken}` } });
  return { ...authResponse.user, password: PASSWORD, authResponse, http };
}

export async function createProject(user, fields) {
  return (await user.http.post("/projects", { name: "Alder Street Residence", ...fields })).data;
}

export async function uploadPhoto(user, project, { bytes, ...fields } = {}) {
  bytes ??= await downloadBytes(user, "/dev/camera-frames/0");
  const formData = new FormData();
  const allFields = {
    id: randomUUID(),
    projectId: project.id,
    sha256: computeSha256(bytes),
    capturedAt: new Date().toISOString(),
    ...fields,
  };
  for (const [name, value] of Object.entries(allFields)) [value].flat().forEach((item) => formData.append(name, item));
  formData.append("file", new File([bytes], "photo.jpg"));
  return (await user.http.post("/photos", formData)).data;
}

export async function listPhotos(user, project) {
  return (await user.http.get(`/projects/${project.id}/photos`, { params: { limit: 200 } })).data.items;
}

export async function downloadBytes(user, url, params) {
  return Buffer.from((await user.http.get(url, { params, responseType: "arraybuffer" })).data);
}

export const downloadPhoto = (user, photo, params) => downloadBytes(user, `/photos/${photo.id}/file`, params);
