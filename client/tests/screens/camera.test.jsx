import { fireEvent, screen, waitFor } from "@testing-library/react-native";

import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { freezeDate, waitUntil } from "../support/captures";
import { fillFields, findButton, pressButton, pressTab, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

let user;
let project;

async function waitForPhotos(photoCount) {
  await waitUntil(async () => (await listPhotos(user, project)).length === photoCount);
  return listPhotos(user, project);
}

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user, { centerLat: 45.52306, centerLng: -122.67648 });
});
afterEach(() => jest.useRealTimers());

test("the preview shows the stamp", async () => {
  await renderApp({ user, url: "/camera" });

  expect(
    await screen.findByText(/45.52306, -122.67648 \(±4 m\) · 47° NE · 52 m · Alder Street Residence$/),
  ).toBeOnTheScreen();
});

test("a captured photo is pending in the gallery until it is uploaded", async () => {
  const phone = await renderApp({ user, url: `/projects/${project.id}` });
  await screen.findByText("No photos yet");
  phone.deviceStore.setState({ isOnline: false });
  await pressTab("Camera");
  await pressButton("Take photo");
  await pressButton("Close camera");
  await findButton(/^Photo by Maria Reyes .*Pending/);

  phone.deviceStore.setState({ isOnline: true });

  expect(await findButton(/^Photo by Maria Reyes .*Uploaded/)).toBeOnTheScreen();
});

test("closing the camera waits for the picture that is being taken", async () => {
  const { adapters } = await renderApp({ user, url: `/projects/${project.id}` });
  const { importFile } = adapters.files;
  let finishCapture;
  const captureFinished = new Promise((resolve) => (finishCapture = resolve));
  adapters.files.importFile = (...parameters) => captureFinished.then(() => importFile(...parameters));
  await pressTab("Camera");
  await pressButton("Take photo");
  await screen.findByRole("button", { name: "Take photo", disabled: true });

  await pressButton("Close camera");

  expect(screen.getByTestId("camera-preview")).toBeOnTheScreen();
  finishCapture();
  await waitFor(() => expect(screen.queryByTestId("camera-preview")).not.toBeOnTheScreen());
});

test("the picker defaults to the site that contains the position", async () => {
  await createProject(user, { name: "Newer Project" });

  await renderApp({ user, url: "/camera" });

  expect(await findButton("Project: Alder Street Residence")).toBeOnTheScreen();
});

test("away from every site, the picker defaults to the project of the previous photo", async () => {
  await createProject(user, { name: "Newer Project" });
  const { deviceStore } = await renderApp({ user });
  await screen.findByText("You’re on this site");
  // An upload would move the project to the top of the list.
  deviceStore.setState({ isOnline: false });
  await pressTab("Camera");
  await findButton("Project: Alder Street Residence");
  await pressButton("Take photo");
  await findButton(/^Last photo/);
  await findButton("Take photo");
  await pressButton("Close camera");
  deviceStore.setState({ position: null });

  await pressTab("Camera");

  expect(await findButton(/^Project:/)).toHaveAccessibleName("Project: Alder Street Residence");
});

test("the picker leaves out a project in which the user is a Viewer", async () => {
  const viewer = await addMember(user, project, "viewer");
  await createProject(viewer, { name: "Cedar Court" });
  await renderApp({ user: viewer, url: "/camera" });

  await pressButton(/^Project:/);

  expect(await screen.findAllByRole("radio")).toHaveLength(1);
});

test("choosing a distant project warns that the user is outside its site", async () => {
  await createProject(user, { name: "Harbor Point", centerLat: 45.6, centerLng: -122.7 });
  await renderApp({ user, url: "/camera" });

  await pressButton("Project: Alder Street Residence");
  fireEvent.press(await screen.findByRole("radio", { name: "Harbor Point" }));

  expect(await screen.findByText("You’re outside this project’s site.")).toBeOnTheScreen();
});

test("a long list of projects can be searched", async () => {
  await setPlan(user, "pro");
  for (let lotNumber = 1; lotNumber <= 6; lotNumber++) await createProject(user, { name: `Lot ${lotNumber}` });
  await renderApp({ user, url: "/camera" });
  await pressButton(/^Project:/);

  await fillFields({ "Find by name or address": "lot 3" });

  expect(screen.getByRole("radio")).toHaveTextContent(/^Lot 3/);
});

test("Retry starts a camera that another app has released", async () => {
  const phone = await renderApp({ user, url: "/camera", deviceState: { isCameraAvailable: false } });
  await screen.findByText("The camera didn’t start");
  phone.deviceStore.setState({ isCameraAvailable: true });

  await pressButton("Retry");

  expect(await findButton("Take photo")).toBeOnTheScreen();
});

test.each(["denied", "blocked"])("a %s camera permission offers the system settings", async (cameraPermission) => {
  const phone = await renderApp({ user, url: "/camera", deviceState: { cameraPermission } });

  await pressButton("Open Settings");

  expect(phone.deviceStore.getState().settingsOpenCount).toBe(1);
});

test("the location permission is explained before it is requested", async () => {
  await renderApp({ user, url: "/camera", deviceState: { locationPermission: "undetermined" } });
  await screen.findByText("Stamp where you are");

  await pressButton("Continue");

  expect(await screen.findByLabelText("±4 m")).toBeOnTheScreen();
});

test("the phone's location switch can be turned on from the camera", async () => {
  await renderApp({ user, url: "/camera", deviceState: { isLocationServiceEnabled: false } });

  await pressButton("Turn on");

  expect(await screen.findByLabelText("±4 m")).toBeOnTheScreen();
});

test("when no position ever arrives, the photo is saved with Location unavailable", async () => {
  await renderApp({ user, url: "/camera", deviceState: { position: null } });

  await pressButton("Take photo");

  expect(await waitForPhotos(1)).toMatchObject([
    { lat: null, stampText: expect.stringContaining("Location unavailable") },
  ]);
});

test("tags persist from shot to shot", async () => {
  // The tags would end if midnight passed during the test.
  freezeDate();
  await renderApp({ user, url: "/camera" });
  await pressButton("Tag the next photos");
  await fillFields({ "Add a tag": "Level 1, framing" });
  await pressButton("Save tags");
  await findButton("Tag: framing");

  await pressButton("Take photo");
  await waitForPhotos(1);
  await pressButton("Take photo");

  expect(await waitForPhotos(2)).toMatchObject(Array(2).fill({ tags: ["Level 1", "framing"] }));
});

test("the tags of an earlier day are not applied", async () => {
  const phone = createTestPhone();
  const captureTags = { projectId: project.id, localDate: "2026-01-01", tags: ["framing"] };
  await phone.adapters.keyValueStorage.setValue(`users/${user.id}/preferences`, { state: { captureTags }, version: 0 });
  await renderApp({ user, url: "/camera", phone });

  await pressButton("Take photo");

  expect(await waitForPhotos(1)).toMatchObject([{ tags: [] }]);
});

test("switching to the front camera turns the torch off and reverses the heading", async () => {
  await renderApp({ user, url: "/camera" });
  for (const label of ["Flash off", "Flash auto", "Flash on"]) await pressButton(label);
  await findButton("Torch on");

  await pressButton("Use the front camera");

  expect(await screen.findByLabelText("227° SW")).toBeOnTheScreen();
  expect(await findButton("Flash off")).toBeOnTheScreen();
});

test("on a full phone, the warning shows and a failed save is reported", async () => {
  await renderApp({ user, url: "/camera", deviceState: { freeBytes: 0 } });
  await screen.findByText("Only 0 KB left on this phone.");

  await pressButton("Take photo");

  expect(await screen.findByText("That photo wasn’t saved. Free up space on this phone first.")).toBeOnTheScreen();
});

test("after a photo, a project without a center offers to take its position", async () => {
  const { id } = await createProject(user, { name: "Cedar Court" });
  await renderApp({ user, url: `/camera?selectedProjectId=${id}` });
  await pressButton("Take photo");

  await pressButton("Yes, it is");

  await screen.findByText("Site saved");
  await waitFor(async () => {
    const { data } = await user.http.get(`/projects/${id}`);
    expect(data).toMatchObject({ centerLat: 45.52306, centerLng: -122.67648 });
  });
});

test("the card of the current site opens the camera for that project", async () => {
  await renderApp({ user });
  await screen.findByText("You’re on this site");

  await pressButton("Take a photo here");

  expect(await findButton("Project: Alder Street Residence")).toBeOnTheScreen();
});
