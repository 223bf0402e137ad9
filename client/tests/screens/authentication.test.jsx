import { screen } from "@testing-library/react-native";

import { createTestUser, generateEmail } from "../../../dev/testing/apiData.mjs";
import { fillFields, findButton, pressButton, pressTab, renderApp } from "../support/renderApp";

test("signing up leads to the empty project list", async () => {
  await renderApp({ url: "/sign-up" });

  await fillFields({ "Your name": "Dan Kowalski", Email: generateEmail(), Password: "long enough" });
  await pressButton("Create account");

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
});

test("signing up with a registered email names the cause", async () => {
  const { email } = await createTestUser();
  await renderApp({ url: "/sign-up" });

  await fillFields({ "Your name": "Dan Kowalski", Email: email, Password: "long enough" });
  await pressButton("Create account");

  expect(await screen.findByText(/already an account with that email/)).toBeOnTheScreen();
});

test("signing in ignores the case and outer spaces of the email", async () => {
  const { email, password } = await createTestUser();
  await renderApp();

  await fillFields({ Email: ` ${email.toUpperCase()} `, Password: password });
  await pressButton("Sign in");

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
});

test("a wrong password shows an error and keeps the email", async () => {
  const { email } = await createTestUser();
  await renderApp();

  await fillFields({ Email: email, Password: "wrong password" });
  await pressButton("Sign in");

  expect(await screen.findByText(/email and password don’t match/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(email);
});

test("signing in offline names the connection as the cause", async () => {
  await renderApp({ deviceState: { isOnline: false } });

  await fillFields({ Email: generateEmail(), Password: "long enough" });
  await pressButton("Sign in");

  expect(await screen.findByText(/Check your connection/)).toBeOnTheScreen();
});

test("signing out returns to Sign in and deletes the stored token", async () => {
  const phone = await renderApp({ user: await createTestUser() });

  await pressTab("Account");
  await pressButton("Sign out");
  await pressButton("Yes, sign out");

  expect(await findButton("Sign in")).toBeOnTheScreen();
  expect(phone.host.secureMap.size).toBe(0);
});

test("a revoked session returns to Sign in with an explanation", async () => {
  const user = await createTestUser();
  await user.http.post("/auth/logout", { refreshToken: user.authResponse.refreshToken });

  await renderApp({ user });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
});
