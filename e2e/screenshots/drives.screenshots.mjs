import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { connectDrive, linkDrive, revokeDrive, setDriveBehavior } from "../../dev/testing/drives.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";
import { generateReport } from "../../dev/testing/reportData.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import { signInAndOpen } from "../support/account.mjs";
import { getButton, getTab, getText, openApp, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { transformResponses } from "../support/requests.mjs";
import { emulatePhone } from "../support/screenshots.mjs";
import { saveSheetScreenshots } from "../support/sheetScreenshots.mjs";
import { saveQueryStates, saveScrolledTo, saveWhenVisible } from "../support/stateScreenshots.mjs";

let user, project;

test.beforeEach(emulatePhone);
test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
});
test.afterEach(({ page }) => page.unrouteAll({ behavior: "ignoreErrors" }));

const connectOfficeDrive = (provider) => connectDrive(user, provider, `office.${user.id.slice(-6)}@example.com`);

async function signInAt(page, path) {
  await signIn(page, user);
  await openApp(page, path);
}

const saveSyncSection = (locator, name) =>
  saveWhenVisible(locator, name, { scrollTo: locator.page().getByRole("heading", { name: "Drive sync" }) });

test("Drives without a drive", async ({ page }) => {
  await signInAndOpen(page, user, "Drives");
  await saveWhenVisible(getButton(page, "SharePoint"), "drives-empty");
  await openApp(page, `/project-settings/${project.id}`);
  await saveSyncSection(getButton(page, /^Sync to a drive/), "drive-sync-empty");
});

test("Drives without their data", async ({ page }) => {
  await saveQueryStates(page, "drives", "/drives", () => signInAndOpen(page, user, "Drives"));
});

test("choosing a drive and a folder", async ({ page }) => {
  await connectOfficeDrive("gdrive");
  await connectOfficeDrive("sharepoint");
  await signInAt(page, `/drive-sync/${project.id}`);
  await saveWhenVisible(getButton(page, /^Google Drive office/), "drive-choice");
  await getButton(page, /^Google Drive office/).click();
  await saveWhenVisible(getButton(page, "New folder"), "drive-folders-empty");
  await saveSheetScreenshots(page, "New folder", "drive-new-folder");
  await getButton(page, "Back").click();
  await getButton(page, /^SharePoint office/).click();
  await saveWhenVisible(getButton(page, "Head Office"), "drive-sites");
  await getButton(page, "Field Operations").click();
  await getButton(page, "Documents").click();
  await saveWhenVisible(getButton(page, "Jobs"), "drive-folders");
});

test("a folder without its data", async ({ page }) => {
  const { id } = await connectOfficeDrive("dropbox");
  await saveQueryStates(page, "drive-folders", `/drives/${id}/folders`, () =>
    signInAt(page, `/drive-sync/${project.id}?driveId=${id}`),
  );
});

test("a syncing drive", async ({ page }) => {
  await uploadPhoto(user, project);
  await linkDrive(user, project, await connectOfficeDrive("dropbox"));
  await signInAt(page, `/project-settings/${project.id}`);
  await saveSyncSection(getText(page, "Up to date"), "drive-sync");
  await saveSheetScreenshots(page, "Remove Dropbox", "drive-sync-remove");
  // A real backfill ends before its progress can be captured.
  await transformResponses(page, `/projects/${project.id}/drive-links`, ({ items }) => ({
    items: items.map((link) => ({ ...link, pendingCount: 1214, syncedCount: 3656 })),
  }));
  // Reconnecting refetches every query.
  await setDeviceState(page, { isOnline: false });
  await setDeviceState(page, { isOnline: true });
  await saveSyncSection(getText(page, /^Syncing$/), "drive-sync-progress");
});

test("a teammate's full drive, with the longest names", async ({ page }) => {
  const longProject = await createProject(user, { name: LONGEST_PROJECT_NAME });
  const admin = await addMember(user, longProject, "admin", { displayName: LONGEST_DISPLAY_NAME });
  const drive = await connectDrive(admin, "onedrive");
  await setDriveBehavior(admin, drive, { isFull: true });
  await linkDrive(admin, longProject, drive);
  await uploadPhoto(user, longProject);
  await signInAt(page, `/project-settings/${longProject.id}`);
  await saveSyncSection(getText(page, "The drive is full"), "drive-sync-longest");
});

test("a revoked drive", async ({ page }) => {
  const drive = await connectOfficeDrive("gdrive");
  await linkDrive(user, project, drive);
  await linkDrive(user, project, await connectOfficeDrive("dropbox"));
  await connectOfficeDrive("onedrive");
  await revokeDrive(user, drive);
  await uploadPhoto(user, project);
  await signIn(page, user);
  await openProject(page, project.name);
  await saveWhenVisible(getButton(page, "Reconnect drive"), "drive-alert");
  await getButton(page, "Project settings").click();
  await saveSyncSection(getText(page, "Snapline lost access"), "drive-sync-reconnect");
  await getButton(page, "Change folder").first().click();
  await saveWhenVisible(getText(page, "No access to Google Drive"), "drive-folders-reconnect");
  await openApp(page);
  await getTab(page, "Account").click();
  await saveScrolledTo(getButton(page, /^Drives Reconnect drive/), "drive-account-row");
  await getButton(page, /^Drives/).click();
  await saveWhenVisible(getButton(page, "Disconnect Dropbox"), "drives");
  await saveSheetScreenshots(page, "Disconnect Dropbox", "drive-disconnect");
});

test("exporting a report", async ({ page }) => {
  await setPlan(user, "pro");
  const report = await generateReport(user, project, [await uploadPhoto(user, project)]);
  const drive = await connectOfficeDrive("dropbox");
  await user.http.post(`/drives/${drive.id}/folders`, { parentRef: "root", name: LONGEST_PROJECT_NAME });
  await setDriveBehavior(user, drive, { isFull: true });
  await signInAt(page, `/reports/${project.id}/${report.id}`);
  await getButton(page, "Export to drive").click();
  await getButton(page, /^Dropbox office/).click();
  await saveWhenVisible(getButton(page, "Jobs"), "drive-export-folders");
  await getButton(page, "Export to this folder").click();
  await saveWhenVisible(getButton(page, "Retry"), "drive-export-failed");
  await setDriveBehavior(user, drive, {});
  // The screen shows the export as pending until it can read the status.
  await page.route("**/drive-exports/*", (route) => route.abort());
  await getButton(page, "Retry").click();
  await saveWhenVisible(getText(page, "Saving to Dropbox"), "drive-export-pending");
  await page.unrouteAll();
  await saveWhenVisible(getText(page, "Foundation inspection.pdf"), "drive-export-done");
});
