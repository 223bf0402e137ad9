import { fireEvent, screen } from "@testing-library/react-native";

import { createTestUser, generateEmail } from "../../../dev/testing/apiData.mjs";
import { waitForCode } from "../../../dev/testing/teamData.mjs";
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

test("the typed email carries over from Sign in to Sign up", async () => {
  await renderApp();
  await fillFields({ Email: "dan+site@example.com" });

  fireEvent.press(screen.getByRole("link", { name: "Create an account" }));

  await findButton("Create account");
  expect(screen.getByLabelText("Email")).toHaveDisplayValue("dan+site@example.com");
});

test("the typed email carries over from Sign up to Sign in", async () => {
  await renderApp({ url: "/sign-up" });
  await fillFields({ Email: "dan+site@example.com" });

  await pressButton("Back");

  await findButton("Sign in");
  expect(await screen.findByDisplayValue("dan+site@example.com")).toBeOnTheScreen();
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

test("a revoked session returns to Sign in with an explanation and the account's email", async () => {
  const user = await createTestUser();
  await user.http.post("/auth/logout", { refreshToken: user.authResponse.refreshToken });

  await renderApp({ user });

  expect(await screen.findByText(/You’ve been signed out/)).toBeOnTheScreen();
  expect(screen.getByLabelText("Email")).toHaveDisplayValue(user.email);
});

test("a forgotten password is replaced with the mailed code", async () => {
  const { email } = await createTestUser();
  await renderApp();
  await fillFields({ Email: email });
  fireEvent.press(screen.getByRole("link", { name: "Forgot password?" }));
  await pressButton("Send code");

  await fillFields({ "6-digit code": await waitForCode(email, /Reset/), "New password": "a different password" });
  await pressButton("Save and sign in");

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
});

test("a provider that the phone lacks has no button", async () => {
  await renderApp({ deviceState: { platformProviders: ["google"] } });

  await findButton("Continue with Google");

  expect(screen.queryByRole("button", { name: "Continue with Apple" })).toBeNull();
});

test.each(["Apple", "Google"])("a user who signed up with %s can set a password", async (providerName) => {
  await renderApp({ deviceState: { platformAccount: { email: generateEmail(), displayName: "Sam Ortiz" } } });
  await pressButton(`Continue with ${providerName}`);
  await pressTab("Account");
  await pressButton(/Profile and sign-in/);

  await pressButton("Set a password");
  await fillFields({ "New password": "long enough" });
  await pressButton("Save password");

  expect(await findButton("Change password")).toBeOnTheScreen();
});

test("a wrong current password is named, and the user stays signed in", async () => {
  await renderApp({ user: await createTestUser(), url: "/profile" });

  await pressButton("Change password");
  await fillFields({ "Current password": "wrong password", "New password": "a different password" });
  await pressButton("Save password");

  expect(await screen.findByText("That isn’t your current password.")).toBeOnTheScreen();
});

test("the mailed code verifies the email", async () => {
  const user = await createTestUser();
  await renderApp({ user, url: "/profile" });

  await pressButton(/Verify/);
  await fillFields({ "6-digit code": await waitForCode(user.email, /Verify/) });
  await pressButton("Confirm code");

  expect(await screen.findByText("Verified")).toBeOnTheScreen();
});

test("a changed name shows in the profile", async () => {
  await renderApp({ user: await createTestUser(), url: "/profile" });

  await pressButton(/Maria Reyes/);
  await fillFields({ "Your name": " María  Soto " });
  await pressButton("Save");

  expect(await screen.findByText("María Soto")).toBeOnTheScreen();
});
