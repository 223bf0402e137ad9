import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { fillStorage, setPlan } from "../../../dev/testing/plans.mjs";
import {
  createResponseError,
  interceptUploads,
  loseFirstResponse,
  startWithPhotos,
  waitUntil,
} from "../support/captures";
import { fillFields, findButton, pressButton, pressTab, renderApp } from "../support/renderApp";
import { createTestPhone, terminateApp } from "../support/testPhone";

let user;
let project;

/** Resolves to an online phone with pending photos, on which the app is not running. */
async function createPhoneWithPhotos(photoCount) {
  const phone = createTestPhone({ isOnline: false });
  await startWithPhotos({ phone, user, project }, photoCount);
  terminateApp();
  phone.deviceStore.setState({ isOnline: true });
  return phone;
}

async function openFailedPhoto(photoCount) {
  const phone = await createPhoneWithPhotos(photoCount);
  await user.http.delete(`/projects/${project.id}`);
  await renderApp({ phone, url: "/uploads" });
  await screen.findByText(/^\d photos? didn’t upload$/);
  fireEvent.press(screen.getAllByText("No access to this project")[0]);
  return phone;
}

async function openUploadsWithOfflineProject() {
  const phone = await renderApp({ user, url: "/new-project", deviceState: { isOnline: false } });
  await fillFields({ "Project name": "Cedar Court" });
  await pressButton("Create project");
  // The tab counts the project before the form navigates to it.
  await screen.findByRole("heading", { name: "Cedar Court" });
  await pressTab("Uploads, 1");
  return phone;
}

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
});

test("offline, the tab counts the photos and the screen says that they are saved", async () => {
  const phone = await createPhoneWithPhotos(2);
  phone.deviceStore.setState({ isOnline: false });
  await renderApp({ phone });

  await pressTab("Uploads, 2");

  expect(await screen.findByText("2 photos are saved on this phone")).toBeOnTheScreen();
});

test("signing out with pending photos warns first", async () => {
  const phone = await createPhoneWithPhotos(3);
  phone.deviceStore.setState({ isOnline: false });
  await renderApp({ phone, url: "/account" });

  await pressButton("Sign out");

  expect(await screen.findByText(/^This phone has the only copy of 3 photos/)).toBeOnTheScreen();
});

test("an upload shows its progress", async () => {
  const phone = await createPhoneWithPhotos(1);
  interceptUploads(phone, ({ onUploadProgress, signal }) => {
    onUploadProgress({ loaded: 400, progress: 0.4 });
    return new Promise((_resolve, reject) => signal.addEventListener("abort", reject));
  });

  await renderApp({ phone, url: "/uploads" });

  expect(await screen.findByRole("progressbar", { name: "Upload progress", value: { now: 40 } })).toBeOnTheScreen();
});

test("Retry all uploads the failed photos", async () => {
  const phone = await createPhoneWithPhotos(2);
  interceptUploads(phone, (config, sendRequest, requestNumber) =>
    requestNumber <= 2 ? Promise.reject(createResponseError(config, 403, "role_forbidden")) : sendRequest(config),
  );
  await renderApp({ phone, url: "/uploads" });

  await pressButton("Retry all");

  expect(await screen.findByText("All photos are uploaded")).toBeOnTheScreen();
});

test("Try now ends the delay before the next attempt", async () => {
  const phone = createTestPhone({ isOnline: false });
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  // The delay after the fourth attempt is 10 minutes.
  await services.uploadQueue.updateRecord(record.id, () => ({ attemptCount: 3 }));
  terminateApp();
  const requests = interceptUploads(phone, loseFirstResponse);
  phone.deviceStore.setState({ isOnline: true });
  await renderApp({ phone, url: "/uploads" });
  await waitUntil(() => requests.length === 1);

  await pressButton("Try now");

  expect(await screen.findByText("All photos are uploaded")).toBeOnTheScreen();
});

test("the photos of a deleted project are moved together", async () => {
  const otherProject = await createProject(user, { name: "Cedar Court" });
  await openFailedPhoto(2);

  await pressButton(/^Move all 2 photos/);
  fireEvent.press(await screen.findByRole("radio", { name: "Cedar Court" }));
  await pressButton("Move 2 photos");

  await screen.findByText("All photos are uploaded");
  expect(await listPhotos(user, otherProject)).toHaveLength(2);
});

test("the file of a failed photo can be shared", async () => {
  const { deviceStore } = await openFailedPhoto(1);

  await pressButton("Share the file");

  await waitUntil(() => deviceStore.getState().sharedItems.length > 0);
  expect(deviceStore.getState().sharedItems).toMatchObject([{ mimeType: "image/jpeg" }]);
});

test("a failed photo is deleted after a confirmation", async () => {
  await openFailedPhoto(1);

  await pressButton("Delete from this phone");
  await pressButton("Delete photo");

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});

test("an offline project that the plan refuses offers Upgrade", async () => {
  await createProject(user);
  const { deviceStore } = await openUploadsWithOfflineProject();

  deviceStore.setState({ isOnline: true });
  await pressButton(/No room for this project/);

  expect(await findButton("Upgrade")).toBeOnTheScreen();
});

test("the confirmation to delete a failed photo closes when the photo uploads", async () => {
  const phone = await createPhoneWithPhotos(1);
  await fillStorage(user, project);
  await renderApp({ phone, url: "/uploads" });
  await pressButton(/Your storage is full/);
  await pressButton("Delete from this phone");
  await findButton("Delete photo");

  await setPlan(user, "pro");
  [false, true].forEach((isForeground) => phone.deviceStore.setState({ isForeground }));

  await screen.findByText("All photos are uploaded", { includeHiddenElements: true });
  await waitFor(() => expect(screen.queryByText("Delete this photo?")).not.toBeOnTheScreen());
});

test("a discarded change leaves the list", async () => {
  await openUploadsWithOfflineProject();
  await pressButton("Cedar Court");

  await pressButton("Discard project");

  expect(await screen.findByText("Nothing waiting")).toBeOnTheScreen();
});
