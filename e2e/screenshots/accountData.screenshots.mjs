import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { fillStorage, purchasePlan } from "../../dev/testing/plans.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import { openDeletionLink, openFromAccount, requestDeletionLink, signInAndOpen } from "../support/account.mjs";
import { capturePhotos, getButton, getText, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { transformResponses } from "../support/requests.mjs";
import { emulatePhone, saveWebPageScreenshots } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveQueryStates, saveScrolledTo, saveWhenVisible } from "../support/stateScreenshots.mjs";

let user, project;

test.beforeEach(emulatePhone);
test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  await uploadPhoto(user, project);
});
test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

for (const [name, rowName, pathname] of [
  ["export", "Export my data", "/exports"],
  ["deleted-projects", "Deleted projects", "/deleted-projects"],
  ["delete-account", "Delete account", "/me/deletion"],
]) {
  test(`${rowName} without its data`, async ({ page }) => {
    await saveQueryStates(page, name, pathname, () => signInAndOpen(page, user, rowName));
  });
}

test("Export my data", async ({ page }) => {
  await fillStorage(user, project);
  await signIn(page, user);
  await capturePhotos(page);
  await openFromAccount(page, "Export my data");
  await saveWhenVisible(getText(page, "An export leaves out"), "export");
  // The real job succeeds before its progress can be captured.
  const dataExport = { projectId: null, status: "pending", photoCount: 312, exportedPhotoCount: 150 };
  await transformResponses(page, "/exports", ({ items }) => ({ items: items.map(() => dataExport) }));
  await getButton(page, "Start export").click();
  await saveWhenVisible(getText(page, "150 of 312 photos"), "export-progress");
  dataExport.status = "failed";
  await saveWhenVisible(getText(page, "The export didn’t finish"), "export-failed");
});

test("Export project", async ({ page }) => {
  await signIn(page, user);
  await openProject(page, project.name);
  await getButton(page, "Project settings").click();
  await getButton(page, /^Export project/).click();
  await getButton(page, "Start export").click();
  await saveWhenVisible(getButton(page, "Download"), "export-ready");
  await page.route("**/exports/*/file", () => {});
  await getButton(page, "Download").click();
  await saveWhenVisible(getButton(page, "Cancel download"), "export-downloading");
  await page.reload();
  await expect(getButton(page, "Download")).toBeVisible();
  await setDeviceState(page, { freeBytes: 0 });
  await getButton(page, "Download").click();
  await saveWhenVisible(getText(page, "of free space for the file"), "export-no-space");
});

test("Deleted projects", async ({ page }) => {
  await signInAndOpen(page, user, "Deleted projects");
  await saveWhenVisible(getText(page, "No deleted projects"), "deleted-projects-empty");
  for (const { id } of [await createProject(user, { name: LONGEST_PROJECT_NAME }), project])
    await user.http.delete(`/projects/${id}`);
  await page.reload();
  await saveWhenVisible(getButton(page, `Restore ${project.name}`), "deleted-projects");
});

test("Delete account with a pending upload and a shared project", async ({ page }) => {
  await addMember(user, project, "admin");
  await fillStorage(user, project);
  await signIn(page, user);
  await capturePhotos(page);
  await openFromAccount(page, "Delete account");
  await saveWhenVisible(getButton(page, "Erase too"), "delete-account-prerequisites", {
    scrollTo: getText(page, "First, decide about these"),
  });
  await saveSheetScreenshots(page, `Delete ${project.name}`, "delete-account-shared-project");
});

test("Delete account with a subscription", async ({ page }) => {
  await purchasePlan(user, "pro");
  await createProject(user, { name: LONGEST_PROJECT_NAME });
  await signInAndOpen(page, user, "Delete account");
  await saveWhenVisible(getButton(page, "Manage"), "delete-account");
  await saveScrolledTo(getText(page, "What is erased"), "delete-account-effects");
  await saveSheetScreenshots(page, "Delete my account", "delete-account-confirm");
});

test("legal web pages", async ({ page }) => {
  for (const name of ["privacy", "terms"]) {
    await page.goto(`${process.env.TEST_API_URL}/${name}`);
    await saveWebPageScreenshots(page, `web-${name}`);
  }
  await page.getByRole("heading", { name: "Plans" }).evaluate((element) => element.scrollIntoView());
  await saveWebPageScreenshots(page, "web-terms-plans");
});

test("account deletion web pages", async ({ page }) => {
  await addMember(user, project, "admin", { displayName: LONGEST_DISPLAY_NAME });
  await createProject(user, { name: LONGEST_PROJECT_NAME });
  await page.goto(`${process.env.TEST_API_URL}/delete-account/expired`);
  await saveWebPageScreenshots(page, "web-delete-account-expired");
  await page.goto(`${process.env.TEST_API_URL}/delete-account`);
  await saveWebPageScreenshots(page, "web-delete-account");
  await requestDeletionLink(page, "maria");
  await expect(page.getByRole("alert")).toBeVisible();
  await saveWebPageScreenshots(page, "web-delete-account-invalid");
  await openDeletionLink(page, user.email);
  await page.getByRole("combobox").selectOption({ index: 1 });
  await saveWebPageScreenshots(page, "web-delete-account-confirm");
});
