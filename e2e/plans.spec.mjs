import { openFromAccount, openProjectWithoutReports, signInAndSubmitProject } from "./support/account.mjs";
import { capturePhotos, getButton, getPhotoCells, getTab, getText, setDeviceState, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { pressAndHold } from "./support/gallery.mjs";
import { createProject, createTestUser, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";
import { fillStorage, getPlan, setPlan } from "../dev/testing/plans.mjs";

let user;

test.beforeEach(async () => {
  user = await createTestUser();
});

async function buyPro(page, purchaseOutcome) {
  await signIn(page, user);
  await setDeviceState(page, { purchaseOutcome });
  await openFromAccount(page, "Upgrade");
  await page.getByRole("radio", { name: /^Pro/ }).click();
  await getButton(page, "More seats").click();
  await getButton(page, "More seats").click();
  await getButton(page, "Subscribe for $73.95 / month").click();
}

test.describe("a Free account with two projects", () => {
  test.beforeEach(async ({ page }) => {
    await createProject(user);
    await createProject(user);
    await signInAndSubmitProject(page, user, "Cedar Court");
  });

  test("acceptance 10: creating a third project shows the Paywall", async ({ page }) => {
    await expect(getText(page, "Free covers 2 projects, and you’re using both.")).toBeVisible();
    expect((await getPlan(user)).usage.projectCount).toBe(2);
  });

  test("the trial returns to the filled form, which then creates the project", async ({ page }) => {
    await getButton(page, "Start 14-day free trial").click();
    await getButton(page, "Create project").click();

    await expect(page.getByRole("heading", { name: "Cedar Court" })).toBeVisible();
  });
});

test("a purchase of three seats activates Pro", async ({ page }) => {
  await buyPro(page, "success");

  await expect(getText(page, /^Pro plan$/)).toBeVisible();
  expect((await getPlan(user)).subscription.seatCount).toBe(3);
});

test("a cancelled purchase leaves the Paywall as it was", async ({ page }) => {
  await buyPro(page, "cancel");

  await expect(getButton(page, "Subscribe for $73.95 / month")).toBeEnabled();
  await expect(page.getByRole("alert")).toHaveCount(0);
  expect((await getPlan(user)).tier).toBe("free");
});

test("a failed purchase says that the plan has not changed", async ({ page }) => {
  await buyPro(page, "failure");

  await expect(getText(page, "The store couldn’t finish that")).toBeVisible();
  expect((await getPlan(user)).tier).toBe("free");
});

test("Restore purchases brings back the store account's plan", async ({ page }) => {
  await signIn(page, user);
  await setDeviceState(page, { storeSubscription: { tier: "essential", seatCount: 1 } });

  await openFromAccount(page, "Restore purchases");

  await expect(getText(page, /^Essential plan$/)).toBeVisible();
});

test("a trial returns to Free when its time is up", async ({ page }) => {
  await user.http.post("/billing/trial");
  await signIn(page, user);
  await getTab(page, "Account").click();
  await expect(getText(page, "14 days left")).toBeVisible();

  await setPlan(user, "free", { trialEndsAt: new Date() });

  await expect(getText(page, /^Trial ended/)).toBeVisible();
});

test("Projects announces the end of a trial", async ({ page }) => {
  await createProject(user);
  await setPlan(user, "free", { trialEndsAt: new Date() });

  await signIn(page, user);

  await expect(getText(page, "Your trial ended")).toBeVisible();
});

test("a photo that storage blocked waits in Uploads, and uploads after the upgrade", async ({ page }) => {
  const project = await createProject(user);
  await fillStorage(user, project);
  await signIn(page, user);
  await capturePhotos(page);

  await getTab(page, "Uploads").click();
  await getText(page, "Your storage is full").click();
  await getButton(page, "Upgrade").click();
  await getButton(page, "Start 14-day free trial").click();

  await expect.poll(() => listPhotos(user, project)).toHaveLength(1);
});

test("a selection survives the upgrade that its report needs", async ({ page }) => {
  const project = await createProject(user);
  await uploadPhoto(user, project);
  await signIn(page, user);
  await openProjectWithoutReports(page, project.name);
  await pressAndHold(getPhotoCells(page));

  await getButton(page, "Report").click();
  await getButton(page, "See plans").click();
  await getButton(page, "Start 14-day free trial").click();
  await getButton(page, "Report").click();

  await expect(getButton(page, "Generate PDF")).toBeEnabled();
});
