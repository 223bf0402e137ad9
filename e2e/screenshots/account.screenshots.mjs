import { addHours } from "date-fns";

import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { fillStorage, setPlan } from "../../dev/testing/plans.mjs";
import { createReportAuthor } from "../../dev/testing/reportData.mjs";
import { verifyEmail } from "../../dev/testing/teamData.mjs";
import { openAccount, signInAndOpen } from "../support/account.mjs";
import { capturePhotos, getButton, getField, getTab, getText, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { emulatePhone } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveQueryStates, saveScrolledTo, saveWhenVisible } from "../support/stateScreenshots.mjs";

const LONGEST_CONTACT_LINE =
  "(503) 555-0142 · estimating@reyes-builders.example.com · 4180 Northwest Industrial Way, Portland, OR 97210 · CCB #204118";

test.beforeEach(emulatePhone);

test("Account", async ({ page }) => {
  await openAccount(page, DEMO_OWNER);
  await saveWhenVisible(getText(page, "Pro plan"), "account");
  await saveScrolledTo(getText(page, "This phone"), "account-end");
  await saveSheetScreenshots(page, "Sign out", "account-sign-out");
});

test("Account with full storage and a pending upload", async ({ page }) => {
  const user = await createTestUser();
  await fillStorage(user, await createProject(user));
  await signIn(page, user);
  await capturePhotos(page);
  await getTab(page, "Account").click();
  await saveWhenVisible(getText(page, /^Storage is full/), "account-storage-full");
  await saveSheetScreenshots(page, "Sign out", "account-sign-out-pending");
});

test("Account during a trial", async ({ page }) => {
  const user = await createTestUser();
  await fillStorage(user, await createProject(user));
  await setPlan(user, "free", { trialEndsAt: addHours(new Date(), 9 * 24) });
  await openAccount(page, user);
  await saveWhenVisible(getText(page, "9 days left"), "account-trial");
});

test("Account with a seat and the longest names", async ({ page }) => {
  const payer = await createTestUser({ displayName: LONGEST_DISPLAY_NAME });
  const user = await createTestUser({ displayName: LONGEST_DISPLAY_NAME });
  await verifyEmail(user);
  await setPlan(payer, "pro", { seatCount: 2 });
  await payer.http.post("/billing/seats", { email: user.email });
  await openAccount(page, user);
  await saveWhenVisible(getText(page, "Seat from"), "account-longest");
});

test("Account without its plan", async ({ page }) => {
  await saveQueryStates(page, "account", "/billing/plan", () => openAccount(page, DEMO_OWNER));
});

test("Company", async ({ page }) => {
  const { user } = await createReportAuthor();
  await signInAndOpen(page, user, "Name and logo");
  await saveWhenVisible(page.getByAltText("Your logo"), "company");
  await saveSheetScreenshots(page, "Remove logo", "company-remove-logo");
  await getField(page, "Company name").fill(`${LONGEST_PROJECT_NAME}.`);
  await getField(page, "Contact line").fill(LONGEST_CONTACT_LINE);
  await getButton(page, "Save").click();
  await saveWhenVisible(getText(page, "Use 80 characters or fewer."), "company-longest");
});

test("Company without values", async ({ page }) => {
  await signInAndOpen(page, await createTestUser(), "Name and logo");
  await saveWhenVisible(getButton(page, "Choose logo"), "company-empty");
  await setDeviceState(page, { pickedImageUrl: "data:,not an image" });
  await getButton(page, "Choose logo").click();
  await expect(getText(page, "We can’t read that file")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await saveWhenVisible(getText(page, "Saving needs a connection"), "company-logo-refused");
});

test("Company without its data", async ({ page }) => {
  await saveQueryStates(page, "company", "/me/company", () => signInAndOpen(page, DEMO_OWNER, "Name and logo"));
});
