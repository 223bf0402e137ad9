import { getButton, getField, getText, openApp } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

test("sign in and sign up", async ({ page }) => {
  await openApp(page);
  await getField(page, "Email").fill(DEMO_OWNER.email);
  await getField(page, "Password").fill("wrong password");
  await saveScreenshots(page, "sign-in");
  await getButton(page, "Sign in").click();
  await expect(getText(page, "don’t match")).toBeVisible();
  await saveScreenshots(page, "sign-in-error");
  await page.getByRole("link", { name: "Create an account" }).click();
  await saveScreenshots(page, "sign-up");
  await getButton(page, "Create account").click();
  await saveScreenshots(page, "sign-up-invalid");
});

test("unknown link", async ({ page }) => {
  await openApp(page, "/no-such-screen");
  await expect(getButton(page, "Open Snapline")).toBeVisible();
  await saveScreenshots(page, "unknown-link");
});
