import { createTestUser, generateEmail } from "../../dev/testing/apiData.mjs";
import { getButton, getField, getTab, getText, openApp, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME } from "../support/longestNames.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";

test.beforeEach(emulatePhone);

async function openProfile(page) {
  await getTab(page, "Account").click();
  await getButton(page, /^Profile and sign-in/).click();
}

test("profile of an account with a password", async ({ page }) => {
  await signIn(page, await createTestUser());
  await openProfile(page);
  await expect(getButton(page, /^Email/)).toBeVisible();
  await saveScreenshots(page, "profile");
  await saveSheetScreenshots(page, /^Name/, "profile-name");
  await saveSheetScreenshots(page, /^Email/, "profile-verify-email");
  await saveSheetScreenshots(page, "Change password", "profile-password");

  await getButton(page, "Back").click();
  await getButton(page, /^Delete account/).click();
  await getButton(page, "Delete my account").click();
  await getField(page, "Password").fill("wrong password");
  await getButton(page, "Delete for good").click();
  await expect(getText(page, "isn’t your current password")).toBeVisible();
  await saveScreenshots(page, "confirm-identity-password");
});

test("profile of an Apple account with the longest name", async ({ page }) => {
  await openApp(page);
  await expect(getButton(page, "Continue with Apple")).toBeVisible();
  await setDeviceState(page, { platformAccount: { email: generateEmail(), displayName: LONGEST_DISPLAY_NAME } });
  await getButton(page, "Continue with Apple").click();
  await getTab(page, "Account").click();
  await getButton(page, /^Delete account/).click();
  await saveSheetScreenshots(page, "Delete my account", "confirm-identity-platform");

  await getButton(page, "Back").click();
  await openProfile(page);
  await saveSheetScreenshots(page, "Set a password", "profile-first-password");
  await setDeviceState(page, { isOnline: false });
  await expect(getText(page, "Changes here need a connection")).toBeVisible();
  await saveScreenshots(page, "profile-offline");
});
