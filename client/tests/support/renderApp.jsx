import path from "node:path";

import { configure, fireEvent, render, screen } from "@testing-library/react-native";
import { ExpoRoot } from "expo-router";
import { getMockContext } from "expo-router/testing-library";

import { createTestPhone, createTestSession } from "./testPhone";
import { AppProviders } from "../../components/app/AppProviders";

// The first render of a test file compiles the routes and the React Native modules that load lazily.
configure({ asyncUtilTimeout: 90_000 });

// Responses from the real server update the screens at times that no act() call can enclose.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

/** Launches the whole app at `url`, against the real server. With `user`, that user is signed in. */
export async function renderApp({ user, url = "/", deviceState, phone = createTestPhone(deviceState) } = {}) {
  const session = await createTestSession(phone, user);
  // renderRouter would enable fake timers, which stop HTTP requests.
  render(
    <AppProviders adapters={phone.adapters} session={session}>
      <ExpoRoot context={getMockContext(path.join(__dirname, "../../app"))} location={url} />
    </AppProviders>,
  );
  return phone;
}

export const findButton = (name) => screen.findByRole("button", { name, disabled: false });
export const pressButton = async (name) => fireEvent.press(await findButton(name));
export const pressTab = async (name) => fireEvent.press(await screen.findByRole("tab", { name }));

/** `textsByLabel` maps the label of each field to the text to enter. */
export async function fillFields(textsByLabel) {
  for (const [label, text] of Object.entries(textsByLabel))
    fireEvent.changeText(await screen.findByLabelText(label), text);
}
