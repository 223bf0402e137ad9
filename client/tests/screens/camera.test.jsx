import { fireEvent, screen } from "@testing-library/react-native";

import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import { findButton, pressButton, pressTab, renderApp } from "../support/renderApp";

let user;
let project;

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user, { centerLat: 45.52306, centerLng: -122.67648 });
});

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

test("the picker defaults to the site that contains the position", async () => {
  await createProject(user, { name: "Newer Project" });

  await renderApp({ user, url: "/camera" });

  expect(await findButton("Project: Alder Street Residence")).toBeOnTheScreen();
});

test("choosing a distant project warns that the user is outside its site", async () => {
  await createProject(user, { name: "Harbor Point", centerLat: 45.6, centerLng: -122.7 });
  await renderApp({ user, url: "/camera" });

  await pressButton("Project: Alder Street Residence");
  fireEvent.press(await screen.findByRole("radio", { name: "Harbor Point" }));

  expect(await screen.findByText("You’re outside this project’s site.")).toBeOnTheScreen();
});

test("a blocked camera permission offers the system settings", async () => {
  const phone = await renderApp({ user, url: "/camera", deviceState: { cameraPermission: "blocked" } });

  await pressButton("Open Settings");

  expect(phone.deviceStore.getState().settingsOpenCount).toBe(1);
});
