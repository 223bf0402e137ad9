import { screen } from "@testing-library/react-native";

import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import { pressButton, renderApp } from "../support/renderApp";
import { createTestPhone } from "../support/testPhone";

let user;
let project;

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
});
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
