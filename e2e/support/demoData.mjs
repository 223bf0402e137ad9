import { create as createAxios } from "axios";

import { getPhotoCells, openProject, signIn } from "./app.mjs";
import { downloadPhoto, listPhotos, uploadPhoto } from "../../dev/testing/apiData.mjs";

export const DEMO_OWNER = { email: "maria@example.com", password: "snapline-demo" };
export const DEMO_EDITOR = { ...DEMO_OWNER, email: "linh@example.com" };
export const DEMO_VIEWER = { ...DEMO_OWNER, email: "jordan@example.com" };
export const DEMO_PROJECT_NAME = "Alder Street Residence";

const COPIED_FIELDS = ["capturedAt", "lat", "lng", "accuracyM", "headingDeg", "altitudeM", "caption", "tags"];

export async function openDemoGallery(page, user = DEMO_OWNER) {
  await signIn(page, user);
  await openProject(page, DEMO_PROJECT_NAME);
  await getPhotoCells(page).first().waitFor();
}

async function signInToApi(credentials) {
  const baseURL = process.env.TEST_API_URL;
  const { accessToken } = (await createAxios({ baseURL }).post("/auth/login", credentials)).data;
  return { http: createAxios({ baseURL, headers: { Authorization: `Bearer ${accessToken}` } }) };
}

/** Uploads the demo project's newest `photoCount` photos to `project`, for a test that changes data. */
export async function copyDemoPhotos(user, project, photoCount) {
  const demoOwner = await signInToApi(DEMO_OWNER);
  const demoProject = (await demoOwner.http.get("/projects")).data.items.find(({ name }) => name === DEMO_PROJECT_NAME);
  const demoPhotos = (await listPhotos(demoOwner, demoProject)).slice(0, photoCount);

  async function copyPhoto(photo) {
    const fields = Object.entries(photo).filter(([name, value]) => COPIED_FIELDS.includes(name) && value !== null);
    return uploadPhoto(user, project, { ...Object.fromEntries(fields), bytes: await downloadPhoto(demoOwner, photo) });
  }

  return Promise.all(demoPhotos.map(copyPhoto));
}
