import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { fillStorage, setPlan } from "../../dev/testing/plans.mjs";
import { addMember, waitForMail } from "../../dev/testing/teamData.mjs";
import { openFromAccount, submitNewProject } from "../support/account.mjs";
import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openProject,
  setDeviceState,
  signIn,
} from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { emulatePhone, saveScreenshots, saveWebPageScreenshots } from "../support/screenshots.mjs";

let user, project;

test.beforeEach(emulatePhone);
test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  await uploadPhoto(user, project);
  await createProject(user, { name: "Harbor Point Tower" });
});

test("paywall", async ({ page }) => {
  await fillStorage(user, project);
  await signIn(page, user);
  await getTab(page, "Account").click();
  await saveScreenshots(page, "account-storage-full");
  await getTab(page, "Projects").click();
  await submitNewProject(page, "Cedar Court");
  await expect(getText(page, "Room for your next job")).toBeVisible();
  await saveScreenshots(page, "paywall");
  await getButton(page, "Start 14-day free trial").click();
  await saveScreenshots(page, "paywall-trial-started");
  await getButton(page, "Create project").click();
  await getTab(page, "Account").click();
  await expect(getText(page, "is active")).toBeHidden();
  await saveScreenshots(page, "account-trial");
  await getButton(page, "Upgrade").click();
  await getButton(page, "More seats").click();
  await getButton(page, "More seats").click();
  await setDeviceState(page, { purchaseOutcome: "failure" });
  await getButton(page, "Subscribe for $30.60 / month").click();
  await saveScreenshots(page, "paywall-failed");
});

test("plan while loading, after an error and offline", async ({ page }) => {
  const pendingRoutes = [];
  await page.route("**/billing/**", (route) => pendingRoutes.push(route));
  await signIn(page, user);
  await getTab(page, "Account").click();
  await saveScreenshots(page, "account-loading");
  await getTab(page, "Projects").click();
  await submitNewProject(page, "Cedar Court");
  await saveScreenshots(page, "paywall-loading");
  await page.route("**/billing/**", (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(getButton(page, "Retry")).toBeVisible();
  await saveScreenshots(page, "paywall-error");
  await page.unroute("**/billing/**");
  await getButton(page, "Retry").click();
  await expect(getText(page, "Room for your next job")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Start 14-day free trial").click();
  await saveScreenshots(page, "paywall-offline");
});

test("account screens offline", async ({ page }) => {
  await signIn(page, user);
  await setDeviceState(page, { isOnline: false });
  await getTab(page, "Account").click();
  await saveScreenshots(page, "account-offline");
  const rowsByName = { seats: "Team seats", export: "Export my data", "delete-account": "Delete account" };
  for (const [name, row] of Object.entries(rowsByName)) {
    await openFromAccount(page, row);
    await saveScreenshots(page, `${name}-offline`);
    await getButton(page, "Back").click();
  }
});

test("locked feature and project export", async ({ page }) => {
  await signIn(page, user);
  await openProject(page, project.name);
  await getButton(page, "Project settings").click();
  await getButton(page, /^Export project/).scrollIntoViewIfNeeded();
  await saveScreenshots(page, "export-project-row");
  await getButton(page, /^Export project/).click();
  await getButton(page, "Start export").click();
  await expect(getButton(page, "Download")).toBeVisible();
  await saveScreenshots(page, "export-project");
  await getButton(page, "Back").click();
  await getButton(page, "Back").click();
  await Promise.all([page.waitForResponse("**/entitlements"), getPhotoCells(page).click()]);
  await getButton(page, "Add to report").click();
  await saveScreenshots(page, "locked-feature-sheet");
});

test("seats", async ({ page }) => {
  await signIn(page, user);
  await openFromAccount(page, "Team seats");
  await saveScreenshots(page, "seats-empty");
  await setPlan(user, "pro", { seatCount: 4 });
  await user.http.post("/billing/seats", { email: "luis@example.com" });
  await user.http.post("/billing/seats", { email: "priya.raman@example.com" });
  await expect(getText(page, "3 of 4 seats in use")).toBeVisible();
  await saveScreenshots(page, "seats");
  await getText(page, "priya.raman@example.com").click();
  await saveScreenshots(page, "seats-actions");
  await getButton(page, "Take back seat").click();
  await expect(getText(page, "2 of 4 seats in use")).toBeVisible();
  await getText(page, "luis@example.com").click();
  await getButton(page, "Give it to someone else").click();
  await saveScreenshots(page, "seats-reassign");
});

test("company", async ({ page }) => {
  await signIn(page, user);
  await openFromAccount(page, "Name and logo");
  await saveScreenshots(page, "company-empty");
  await getField(page, "Company name").fill("Reyes Builders");
  await getField(page, "Contact line").fill("(503) 555-0142 · CCB 204118");
  await getButton(page, "Choose logo").click();
  await getButton(page, "Save").click();
  await expect(getButton(page, "Replace logo")).toBeVisible();
  await expect(page.getByRole("alert")).toBeHidden();
  await saveScreenshots(page, "company");
});

test("export", async ({ page }) => {
  await signIn(page, user);
  await openFromAccount(page, "Export my data");
  await saveScreenshots(page, "export");
  // The real job finishes before its progress can be captured.
  const items = [{ projectId: null, status: "pending", photoCount: 312, exportedPhotoCount: 150 }];
  await page.route(/:\d+\/exports$/, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { items } }),
  );
  await getButton(page, "Start export").click();
  await saveScreenshots(page, "export-progress");
  await page.unrouteAll({ behavior: "wait" });
  await expect(getButton(page, "Download")).toBeVisible();
  await saveScreenshots(page, "export-ready");
});

test("deleted projects", async ({ page }) => {
  await user.http.delete(`/projects/${project.id}`);
  await signIn(page, user);
  await openFromAccount(page, "Deleted projects");
  await saveScreenshots(page, "deleted-projects");
  await getButton(page, "Restore Alder Street Residence").click();
  await saveScreenshots(page, "deleted-projects-empty");
});

test("account deletion", async ({ page }) => {
  await addMember(user, project, "admin");
  await fillStorage(user, project);
  await signIn(page, user);
  await capturePhotos(page);
  await openFromAccount(page, "Delete account");
  await saveScreenshots(page, "delete-account");
  await getButton(page, "Erase with account").click();
  await getButton(page, "Delete Alder Street Residence").click();
  await getButton(page, "Yes, delete it").click();
  await getButton(page, "Delete my account").click();
  await saveScreenshots(page, "delete-account-confirm");
});

test("web pages", async ({ page }) => {
  await addMember(user, project, "admin");
  for (const name of ["terms", "privacy", "delete-account"]) {
    await page.goto(`${process.env.TEST_API_URL}/${name}`);
    await saveWebPageScreenshots(page, `web-${name}`);
  }
  await getField(page, "Email").fill(user.email);
  await getButton(page, "Email me the link").click();
  await page.goto((await waitForMail(user.email, /delete your/)).text.match(/http\S+/)[0]);
  await saveWebPageScreenshots(page, "web-delete-account-confirm");
});
