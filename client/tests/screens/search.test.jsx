import { fireEvent, screen } from "@testing-library/react-native";

import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { setPlan } from "../../../dev/testing/plans.mjs";
import { findButton, pressButton, renderApp } from "../support/renderApp";
import { createNetworkError, createTestPhone, interceptRequests, terminateApp } from "../support/testPhone";

let user;
let project;

beforeEach(async () => {
  user = await createTestUser();
  await setPlan(user, "pro");
  project = await createProject(user);
  await uploadPhoto(user, project, { caption: "Foundation forms", capturedAt: "2024-06-05T12:00:00Z" });
});

const typeQuery = async (text) => fireEvent.changeText(await screen.findByLabelText("Search photos"), text);

async function submitQuery(text) {
  await typeQuery(text);
  fireEvent(await screen.findByDisplayValue(text), "submitEditing");
}

async function addSecondProject() {
  const harborProject = await createProject(user, { name: "Harbor Point Tower" });
  await uploadPhoto(user, harborProject, { caption: "Foundation piles", capturedAt: "2024-05-06T12:00:00Z" });
}

test("the Search tab finds photos in every project as the user types", async () => {
  await addSecondProject();
  await renderApp({ user, url: "/search" });

  await typeQuery("found");

  expect(await screen.findByText("2 photos")).toBeOnTheScreen();
  expect(await findButton(/Foundation piles/)).toBeOnTheScreen();
});

test("the search in a project's header covers only that project", async () => {
  await addSecondProject();
  await renderApp({ user, url: `/projects/${project.id}` });

  await pressButton("Search this project");
  await submitQuery("foundation");

  expect(await screen.findByRole("status")).toHaveTextContent(/Foundation1 photo$/);
});

test("the phone's locale orders day and month", async () => {
  await renderApp({ user, url: "/search", deviceState: { locale: "en-GB" } });

  await submitQuery("5/6/2024");

  expect(await screen.findByText("5 Jun 2024")).toBeOnTheScreen();
});

test("a suggestion repeats the search without one part", async () => {
  await renderApp({ user, url: "/search" });
  await submitQuery("foundation gazebo");

  await pressButton(/Without “gazebo”/);

  expect(await findButton(/Foundation forms/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue("foundation")).toBeOnTheScreen();
});

test("a recent search is offered after a restart", async () => {
  const phone = await renderApp({ user, url: "/search" });
  await submitQuery("forms");
  await findButton(/Foundation forms/);
  screen.unmount();
  terminateApp();

  await renderApp({ phone, url: "/search" });

  expect(await findButton("Remove “forms” from recent searches")).toBeOnTheScreen();
});

test("a query typed offline runs when the connection returns", async () => {
  const { deviceStore } = await renderApp({ user, url: "/search", deviceState: { isOnline: false } });
  await submitQuery("foundation");
  await screen.findByText("Search needs a connection.");

  deviceStore.setState({ isOnline: true });

  expect(await findButton(/Foundation forms/)).toBeOnTheScreen();
});

test("Retry repeats a failed search", async () => {
  const phone = createTestPhone();
  let isSearchFailing = true;
  interceptRequests(phone, (config, sendRequest) =>
    isSearchFailing && config.url === "/search" ? Promise.reject(createNetworkError(config)) : sendRequest(config),
  );
  await renderApp({ user, phone, url: "/search" });
  await submitQuery("foundation");
  await screen.findByText("Couldn’t load the results");

  isSearchFailing = false;
  await pressButton("Retry");

  expect(await findButton(/Foundation forms/)).toBeOnTheScreen();
});

test("a query of 201 characters shows the limit", async () => {
  await renderApp({ user, url: "/search" });

  await submitQuery("x".repeat(201));

  expect(await screen.findByText("Use 200 characters or fewer.")).toBeOnTheScreen();
});

test("the Free plan shows the upgrade prompt before anything is typed", async () => {
  await setPlan(user, "free");

  await renderApp({ user, url: "/search" });

  expect(await findButton("See plans")).toBeOnTheScreen();
});

test("a Free account without projects sees the upgrade prompt", async () => {
  await renderApp({ user: await createTestUser(), url: "/search" });

  expect(await findButton("See plans")).toBeOnTheScreen();
});
