import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openApp,
  openProject,
  setDeviceState,
  signIn,
} from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { submitNewProject } from "./support/projects.mjs";
import { createProject, createTestUser, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";

let user;
let project;

/** Also fails the requests that bypass the app's network adapter, such as those for images. */
async function disconnectServer(page) {
  await setDeviceState(page, { isOnline: false });
  await page.route(`**:${new URL(process.env.TEST_API_URL).port}/photos/**`, (route) => route.abort());
}

/** The files of the app's private storage, which the browser host keeps in IndexedDB. Only JSON files have `text`. */
function listStoredFiles(page) {
  return page.evaluate(async () => {
    const getResult = (request) => new Promise((resolve) => (request.onsuccess = () => resolve(request.result)));
    const store = (await getResult(indexedDB.open("files"))).transaction("entries").objectStore("entries");
    const [paths, blobs] = await Promise.all([store.getAllKeys(), store.getAll()].map(getResult));
    return Promise.all(
      paths.map(async (path, index) => ({ path, text: path.endsWith(".json") ? await blobs[index].text() : "" })),
    );
  });
}

/** Resolves once the phone has stored a gallery and a thumbnail. */
async function waitForOfflineCache(page) {
  const expectedFiles = [
    { path: expect.stringMatching(/queries\.json$/), text: expect.stringContaining("pageParams") },
    { path: expect.stringContaining("/thumbnails/"), text: "" },
  ];
  await expect.poll(() => listStoredFiles(page)).toEqual(expect.arrayContaining(expectedFiles));
}

test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
});

for (const shouldRestart of [false, true]) {
  test(`acceptance 3: offline photos upload by themselves${shouldRestart ? ", across a restart" : ""}`, async ({
    page,
  }) => {
    await signIn(page, user);
    await openProject(page, project.name);
    await setDeviceState(page, { isOnline: false });
    await capturePhotos(page, 3);
    if (shouldRestart) {
      await openApp(page);
      await openProject(page, project.name);
    }
    await expect(getPhotoCells(page, "Pending")).toHaveCount(3);

    await setDeviceState(page, { isOnline: true });

    await expect(getPhotoCells(page, "Uploaded")).toHaveCount(3);
    expect(await listPhotos(user, project)).toHaveLength(3);
  });
}

test("an offline launch shows the gallery with its thumbnails, and the camera works", async ({ page }) => {
  await uploadPhoto(user, project);
  await signIn(page, user);
  await openProject(page, project.name);
  await expect(getPhotoCells(page)).toHaveCount(1);
  await waitForOfflineCache(page);
  await disconnectServer(page);

  await openApp(page);
  await openProject(page, project.name);

  await expect(getPhotoCells(page).locator("img").first()).toHaveJSProperty("complete", true);
  await expect(getPhotoCells(page).locator("img").first()).not.toHaveJSProperty("naturalWidth", 0);
  await capturePhotos(page);
  await expect(getPhotoCells(page, "Pending")).toHaveCount(1);
});

test("a project, a photo and a caption made offline reach the server", async ({ page }) => {
  await signIn(page, user);
  await expect(getText(page, project.name)).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await submitNewProject(page, "Cedar Court");
  await capturePhotos(page);
  await getPhotoCells(page, "Pending").click();
  await getButton(page, "Add a caption").click();
  await getField(page, "Caption").fill("Footing");
  await getButton(page, "Save caption").click();
  await expect(getButton(page, "Edit caption: Footing")).toBeVisible();

  await setDeviceState(page, { isOnline: true });

  await expect(async () => {
    const newProject = (await user.http.get("/projects")).data.items.find(({ name }) => name === "Cedar Court");
    expect(await listPhotos(user, newProject)).toMatchObject([{ caption: "Footing" }]);
  }).toPass();
});

test("after a crash, the app reopens with its pending photo", async ({ page }) => {
  await signIn(page, user);
  await openProject(page, project.name);
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page);

  await setDeviceState(page, { fatalErrorCount: 1 });
  await getButton(page, "Reopen Snapline").click();

  await expect(getTab(page, "Uploads, 1")).toBeVisible();
});
