import { fireEvent, screen } from "@testing-library/react-native";

import { createProject, createTestUser, listPhotos, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { createResponseError, interceptUploads, queuePhotos, waitUntil } from "../support/captures";
import { fillFields, findButton, pressButton, pressTab, renderApp } from "../support/renderApp";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let user;
let project;

/** Resolves to an online phone with pending photos, on which the app is not running. */
async function createPhoneWithPhotos(photoCount) {
  const phone = createTestPhone({ isOnline: false });
  await queuePhotos(await startServices(phone, user), project, photoCount);
  terminateApp();
  phone.deviceStore.setState({ isOnline: true });
  return phone;
}

async function openFailedPhoto(photoCount) {
  const phone = await createPhoneWithPhotos(photoCount);
  await user.http.delete(`/projects/${project.id}`);
  await renderApp({ phone, url: "/uploads" });
  await screen.findByText("Tap a photo below to see what you can do.");
  fireEvent.press(screen.getAllByText("The project is gone")[0]);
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
  const { deviceStore } = await renderApp({ user, url: "/new-project", deviceState: { isOnline: false } });
  await fillFields({ "Project name": "Cedar Court" });
  await pressButton("Create project");
  await pressTab("Uploads, 1");

  deviceStore.setState({ isOnline: true });
  await pressButton(/No room for this project/);

  expect(await findButton("Upgrade")).toBeOnTheScreen();
});

test("Photo Detail says that the clock was wrong and the location was mocked", async () => {
  const deviceTime = new Date(Date.now() - 2 * 86_400_000).toISOString();
  const fields = { capturedAt: deviceTime, sentAt: deviceTime, lat: 1, lng: 2, isLocationMocked: true };

  await renderApp({ user, url: `/photos/${(await uploadPhoto(user, project, fields)).id}` });

  expect(await screen.findByText(/clock was 2 days behind.*Snapline received this photo \d/)).toBeOnTheScreen();
  expect(screen.getByText(/mock location app/)).toBeOnTheScreen();
});

describe("crash recovery", () => {
  afterEach(() => jest.restoreAllMocks());

  test("a render error is reported and shows the recovery screen", async () => {
    jest.spyOn(console, "error").mockImplementation(() => {});
    const phone = createTestPhone();
    phone.adapters.camera.Preview = () => {
      throw new Error("render failure");
    };

    await renderApp({ user, phone, url: "/camera" });

    expect(await screen.findByText("Snapline hit a problem")).toBeOnTheScreen();
    expect(phone.deviceStore.getState().crashReports).toMatchObject([{ message: "render failure" }]);
  });

  test("a launch that cannot read the keychain can be repeated", async () => {
    const phone = createTestPhone();
    jest.spyOn(phone.adapters.secureStorage, "getValue").mockRejectedValueOnce(new Error("keychain is locked"));
    await renderApp({ user, phone });

    await pressButton("Reopen Snapline");

    expect(await screen.findByText(project.name)).toBeOnTheScreen();
  });
});
