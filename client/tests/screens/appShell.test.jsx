import { act, fireEvent, screen } from "@testing-library/react-native";
import { router } from "expo-router";

import { createTestUser } from "../../../dev/testing/apiData.mjs";
import { fillFields, pressButton, renderApp } from "../support/renderApp";

const pressBackButton = (phone) => act(() => phone.deviceStore.getState().backButtonListeners.at(-1)());

async function openNameSheet() {
  const phone = await renderApp({ user: await createTestUser(), url: "/profile" });
  await pressButton(/Maria Reyes/);
  await screen.findByLabelText("Your name");
  return phone;
}

test("Android's back button closes a sheet", async () => {
  const phone = await openNameSheet();

  pressBackButton(phone);

  expect(screen.queryByLabelText("Your name")).toBeNull();
});

test("closing a sheet with typed text asks first, and Keep editing keeps the text", async () => {
  await openNameSheet();
  await fillFields({ "Your name": "María Soto" });

  await pressButton("Close");
  await pressButton("Keep editing");

  expect(await screen.findByDisplayValue("María Soto")).toBeOnTheScreen();
});

test("the return key of a form's last field submits the form", async () => {
  await openNameSheet();
  await fillFields({ "Your name": "María Soto" });

  fireEvent(screen.getByLabelText("Your name"), "submitEditing");

  expect(await screen.findByText("María Soto")).toBeOnTheScreen();
});

test("leaving an unknown link returns to the screen that it covered", async () => {
  await renderApp({ user: await createTestUser(), url: "/new-project" });
  await fillFields({ "Project name": "Cedar Court" });

  router.navigate("/no-such-screen");
  await pressButton("Open Snapline");

  expect(await screen.findByDisplayValue("Cedar Court")).toBeOnTheScreen();
});
