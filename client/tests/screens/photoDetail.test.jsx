import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { millisecondsInDay } from "date-fns/constants";

import { createProject, createTestUser, listPhotos, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { queuePhotos } from "../support/captures";
import { fillFields, findButton, pressButton, renderApp } from "../support/renderApp";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let user;
let project;
let photo;

const openPhoto = () => renderApp({ user, url: `/photos/${photo.id}` });

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  photo = await uploadPhoto(user, project, {
    capturedAt: "2025-09-11T08:59:00+09:00",
    lat: 0,
    lng: 10.5,
    headingDeg: 0,
    altitudeM: 0,
  });
});

test("the metadata has the values of the stamp in any time zone", async () => {
  await openPhoto();

  for (const text of ["11 Sep 2025, 08:59 +09:00", "0.00000, 10.50000", "0° N", "0 m"]) {
    expect(await screen.findByText(text)).toBeOnTheScreen();
  }
});

test("a wrong clock is reported with the server's time", async () => {
  const deviceTime = new Date(Date.now() - 2 * millisecondsInDay).toISOString();
  photo = await uploadPhoto(user, project, { capturedAt: deviceTime, sentAt: deviceTime });

  await openPhoto();

  expect(await screen.findByText(/clock was 2 days behind.*Snapline received this photo on \d/)).toBeOnTheScreen();
});

test("a mocked location is reported", async () => {
  photo = await uploadPhoto(user, project, { lat: 1, lng: 2, isLocationMocked: true });

  await openPhoto();

  expect(await screen.findByText(/mock location app/)).toBeOnTheScreen();
});

test("Android's back button returns from the expanded photo to its details", async () => {
  const { deviceStore } = await openPhoto();
  await pressButton("Fill the screen");
  await waitFor(() => expect(deviceStore.getState().backButtonListeners).toHaveLength(1));

  deviceStore.getState().backButtonListeners[0]();

  expect(await findButton("Add a caption")).toBeOnTheScreen();
});

test("the sha256 can be copied", async () => {
  const phone = await openPhoto();

  await pressButton(/^Original received/);
  await pressButton("Copy fingerprint");

  expect(phone.deviceStore.getState().clipboardText).toBe(photo.sha256);
});

test("a saved caption shows in the gallery", async () => {
  await renderApp({ user, url: `/projects/${project.id}` });
  await pressButton(/^Photo by/);

  await pressButton("Add a caption");
  await fillFields({ Caption: "Footing <grid B>" });
  await pressButton("Save caption");
  await findButton(/^Edit caption/);
  await pressButton("Back");

  expect(await findButton(/^Photo by .*Footing <grid B>/)).toBeOnTheScreen();
});

test("Move files the photo under another project", async () => {
  const destination = await createProject(user, { name: "Harbor Point" });
  await openPhoto();

  await pressButton("Move");
  await pressButton("Move 1 photo");

  await screen.findByText("1 photo moved to Harbor Point");
  expect(await listPhotos(user, destination)).toMatchObject([{ id: photo.id }]);
});

test("deleting a pending photo warns that the phone has the only copy", async () => {
  const phone = createTestPhone({ isOnline: false });
  const [record] = await queuePhotos(await startServices(phone, user), project);
  terminateApp();
  await renderApp({ phone, url: `/photos/${record.id}` });

  await pressButton("Delete");

  expect(await screen.findByText(/^It /)).toHaveTextContent(/this phone has the only copy/);
});

test("closing an edited caption asks first", async () => {
  await openPhoto();
  await pressButton("Add a caption");
  await fillFields({ Caption: "Footing" });

  await pressButton("Close");

  expect(await screen.findByText("Discard this caption?")).toBeOnTheScreen();
});

test("the increment accessibility action moves to the next photo", async () => {
  await uploadPhoto(user, project, { capturedAt: "2025-09-10T08:00:00+09:00", caption: "Older photo" });
  await openPhoto();
  await screen.findByText("Maria Reyes · 1 of 2");

  fireEvent(screen.getByRole("slider"), "accessibilityAction", { nativeEvent: { actionName: "increment" } });

  expect(await screen.findByText("Older photo")).toBeOnTheScreen();
});

test("a photo of another team is reported as unavailable", async () => {
  await renderApp({ user: await createTestUser(), url: `/photos/${photo.id}` });

  expect(await screen.findByText("No longer available")).toBeOnTheScreen();
});

test("the history shows that the server received the photo", async () => {
  await openPhoto();

  await pressButton(/^History/);

  expect(await screen.findByText("Received by Snapline")).toBeOnTheScreen();
});
