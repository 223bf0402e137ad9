import { createTestUser, generateEmail } from "../../dev/testing/apiData.mjs";
import { resetPassword, waitForMail } from "../../dev/testing/teamData.mjs";
import { getButton, getField, getText, openApp, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { emulatePhone, saveScreenshots, saveWebPageScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

test("sign in and sign up", async ({ page }) => {
  await openApp(page);
  await getField(page, "Email").fill("sam@example.com");
  await getField(page, "Password").fill("wrong password");
  await expect(getButton(page, "Continue with Apple")).toBeVisible();
  await saveScreenshots(page, "sign-in");
  await getButton(page, "Sign in").click();
  await expect(getText(page, "don’t match")).toBeVisible();
  await saveScreenshots(page, "sign-in-error");
  await page.getByRole("link", { name: "Create an account" }).click();
  await expect(getField(page, "Your name")).toBeVisible();
  await saveScreenshots(page, "sign-up");
  await getButton(page, "Create account").click();
  await expect(getText(page, "Enter your name.")).toBeVisible();
  await saveScreenshots(page, "sign-up-invalid");
});

test("forgotten password", async ({ page }) => {
  await openApp(page, "/forgot-password?email=sam@example.com");
  await expect(getButton(page, "Send code")).toBeVisible();
  await saveScreenshots(page, "password-forgotten");
  await getField(page, "Email").fill(generateEmail());
  await getButton(page, "Send code").click();
  await expect(getField(page, "New password")).toBeVisible();
  await saveScreenshots(page, "password-reset");
});

test("session ended by a password reset", async ({ page }) => {
  const user = await createTestUser();
  await signIn(page, user);
  await resetPassword(user);
  await expect(getText(page, "You’ve been signed out")).toBeVisible();
  await expect(getButton(page, "Continue with Apple")).toBeVisible();
  await saveScreenshots(page, "sign-in-expired");

  await page.goto("about:blank");
  await page.setContent((await waitForMail(user.email, /Reset/)).html);
  await saveWebPageScreenshots(page, "password-reset-mail");
});

test("unknown link", async ({ page }) => {
  await openApp(page, "/no-such-screen");
  await expect(getButton(page, "Open Snapline")).toBeVisible();
  await saveScreenshots(page, "unknown-link");
});
