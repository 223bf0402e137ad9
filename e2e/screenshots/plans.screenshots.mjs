import { addHours } from "date-fns";

import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";
import { verifyEmail } from "../../dev/testing/teamData.mjs";
import { openProjectWithoutReports, signInAndOpen, signInAndSubmitProject } from "../support/account.mjs";
import { getButton, getPhotoCells, getText, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER } from "../support/demoData.mjs";
import { test } from "../support/fixtures.mjs";
import { emulatePhone } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveQueryStates, saveWhenVisible } from "../support/stateScreenshots.mjs";

let user, project;

test.beforeEach(emulatePhone);
test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
});

test("Paywall at the project limit", async ({ page }) => {
  await createProject(user, { name: "Harbor Point Tower" });
  await signInAndSubmitProject(page, user, "Cedar Court");
  await saveWhenVisible(getText(page, "Room for your next job"), "paywall");
  await getButton(page, "More seats").click();
  await getButton(page, "More seats").click();
  await setDeviceState(page, { purchaseOutcome: "failure" });
  await getButton(page, "Subscribe for $30.60 / month").click();
  await saveWhenVisible(getText(page, "The store couldn’t finish that"), "paywall-failed", {
    scrollTo: page.getByRole("radio", { name: /^Pro/ }),
  });
});

test("Paywall without a store, at the end of a trial", async ({ page }) => {
  await setPlan(user, "free", { trialEndsAt: addHours(new Date(), 48) });
  await signIn(page, user);
  await setDeviceState(page, { purchaseOutcome: "unavailable" });
  await saveWhenVisible(getText(page, "Your trial ends"), "trial-notice");
  await getButton(page, "See plans").click();
  await saveWhenVisible(getText(page, "Purchases aren’t available"), "paywall-unavailable");
});

test("Paywall without its prices", async ({ page }) => {
  await saveQueryStates(page, "paywall", "/billing/prices", () => signInAndOpen(page, user, "Upgrade"));
});

test("locked feature", async ({ page }) => {
  await uploadPhoto(user, project);
  await signIn(page, user);
  await openProjectWithoutReports(page, project.name);
  await getPhotoCells(page).click();
  await saveSheetScreenshots(page, "Add to report", "locked-feature-sheet");
});

test("Team seats", async ({ page }) => {
  const holder = await createTestUser();
  await verifyEmail(holder);
  await signInAndOpen(page, user, "Team seats");
  await saveWhenVisible(getText(page, "One bill for the whole crew"), "seats-empty");
  await setPlan(user, "pro", { seatCount: 4 });
  await user.http.post("/billing/seats", { email: "priya.raman@example.com" });
  await user.http.post("/billing/seats", { email: holder.email });
  await saveWhenVisible(getText(page, "3 of 4 seats in use"), "seats");
  await getText(page, "priya.raman@example.com").click();
  await saveWhenVisible(getButton(page, "Take back seat"), "seats-actions");
  await saveSheetScreenshots(page, "Give it to someone else", "seats-reassign");
  await getButton(page, "Change").click();
  await getButton(page, "Fewer seats").click();
  await saveWhenVisible(getButton(page, "Change to $73.95 / month"), "paywall-seats");
});

test("Team seats without their data", async ({ page }) => {
  await saveQueryStates(page, "seats", "/billing/seats", () => signInAndOpen(page, DEMO_OWNER, "Team seats"));
});
