import { screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { interceptUploads, startWithPhotos } from "../support/captures";
import { fillFields, pressButton, renderApp } from "../support/renderApp";
import { createNetworkError, createTestPhone, interceptRequests, terminateApp } from "../support/testPhone";

let user;

beforeEach(async () => {
  user = await createTestUser();
});

test("a project shows its photo count and last activity", async () => {
  await uploadPhoto(user, await createProject(user));

  await renderApp({ user });

  expect(await screen.findByLabelText(/^1 photo, (Just now|\d+ min ago)$/)).toBeOnTheScreen();
});

test("a photo that is not uploaded yet is the cover of a project without one", async () => {
  const phone = createTestPhone({ isOnline: false });
  const [, record] = await startWithPhotos({ phone, user, project: await createProject(user) }, 1);
  terminateApp();
  interceptUploads(phone, (config) => Promise.reject(createNetworkError(config)));
  phone.deviceStore.setState({ isOnline: true });

  await renderApp({ phone });

  await screen.findByLabelText("1 photo not uploaded yet");
  expect(screen.UNSAFE_getByType(Image).props.source.uri).toBe(phone.adapters.files.getUri(record.localPath));
});

test("a long list can be searched", async () => {
  await setPlan(user, "pro");
  for (let lotNumber = 1; lotNumber <= 7; lotNumber++) await createProject(user, { name: `Lot ${lotNumber}` });
  await renderApp({ user });

  await fillFields({ "Find a project": "lot 3" });

  expect(screen.getByText(/^Lot/)).toHaveTextContent("Lot 3");
});

test("Retry loads the list after a failure", async () => {
  await createProject(user);
  const phone = createTestPhone();
  let isServerReachable = false;
  interceptRequests(phone, (config, sendRequest) =>
    isServerReachable ? sendRequest(config) : Promise.reject(createNetworkError(config)),
  );
  await renderApp({ user, phone });
  await screen.findByText("Couldn’t load your projects");

  isServerReachable = true;
  await pressButton("Retry");

  expect(await screen.findByText("Alder Street Residence")).toBeOnTheScreen();
});

test("creating a project opens its empty gallery", async () => {
  await renderApp({ user });

  await pressButton("New project");
  await fillFields({ "Project name": "Cedar Court" });
  await pressButton("Create project");

  expect(await screen.findByText("No photos yet")).toBeOnTheScreen();
  expect(screen.getByRole("heading", { name: "Cedar Court" })).toBeOnTheScreen();
});

test("a name of 81 characters shows the limit", async () => {
  await renderApp({ user, url: "/new-project" });

  await fillFields({ "Project name": "x".repeat(81) });
  await pressButton("Create project");

  expect(await screen.findByText("Use 80 characters or fewer.")).toBeOnTheScreen();
});

test("Use my location fills in the site center", async () => {
  await renderApp({ user, url: "/new-project" });

  await pressButton("Use my location");

  expect(await screen.findByDisplayValue("45.52306, -122.67648")).toBeOnTheScreen();
});

test("Use my location says when the phone's location stays off", async () => {
  const phone = createTestPhone({ isLocationServiceEnabled: false });
  phone.adapters.location.requestService = async () => {};
  await renderApp({ user, phone, url: "/new-project" });

  await pressButton("Use my location");

  expect(await screen.findByText(/^Your phone’s location is off/)).toBeOnTheScreen();
});

test("leaving a filled form asks first", async () => {
  await renderApp({ user });
  await pressButton("New project");
  await fillFields({ "Project name": "Cedar Court" });

  await pressButton("Back");

  expect(await screen.findByText("Discard this project?")).toBeOnTheScreen();
});
