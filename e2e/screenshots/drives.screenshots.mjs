import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { connectDrive, linkDrive, revokeDrive, setDriveBehavior } from "../../dev/testing/drives.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";
import { getButton, getField, getTab, getText, openApp, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { allowDriveAccess } from "../support/drives.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

let user;
let project;
let accountEmail;

test.beforeEach(emulatePhone);

test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  accountEmail = `office.${user.id.slice(0, 4)}@example.com`;
});

async function saveWhenVisible(locator, name) {
  await expect(locator).toBeVisible();
  await saveScreenshots(locator.page(), name);
}

test("choosing a drive and a folder", async ({ page }) => {
  await uploadPhoto(user, project);
  await signIn(page, user);
  await openProject(page, project.name);
  await getButton(page, "Project settings").click();
  await saveWhenVisible(getButton(page, /^Sync to a drive/), "drive-sync-empty");
  await getButton(page, /^Sync to a drive/).click();
  await saveWhenVisible(getButton(page, "SharePoint"), "drive-choice-empty");
  await allowDriveAccess(getButton(page, "Google Drive"), accountEmail);
  await saveWhenVisible(getButton(page, "New folder"), "drive-folders-empty");
  await getButton(page, "Back").click();
  await allowDriveAccess(getButton(page, "SharePoint"), accountEmail);
  await expect(getText(page, "SharePoint connected")).toBeVisible();
  await expect(getText(page, "SharePoint connected")).toBeHidden();
  await saveWhenVisible(getButton(page, "Head Office"), "drive-sites");
  await getButton(page, "Field Operations").click();
  await getButton(page, "Documents").click();
  await saveWhenVisible(getButton(page, "Jobs"), "drive-folders");
  await setDeviceState(page, { isOnline: false });
  await getButton(page, "Jobs").click();
  await saveScreenshots(page, "drive-folders-offline");
  await setDeviceState(page, { isOnline: true });
  await getButton(page, "New folder").click();
  await getField(page, "Folder name").fill("Site photos");
  await saveScreenshots(page, "drive-new-folder");
  await getButton(page, "Create folder").click();
  await expect(getButton(page, "Site photos")).toBeVisible();
  await getButton(page, "Sync to this folder").click();
  await saveWhenVisible(getText(page, "Up to date"), "drive-sync");
});

test("sync states and the Drives screen", async ({ page }) => {
  const revokedDrive = await connectDrive(user, "gdrive", accountEmail);
  const slowDrive = await connectDrive(user, "dropbox", accountEmail);
  const fullDrive = await connectDrive(user, "onedrive", accountEmail);
  await uploadPhoto(user, project);
  for (const drive of [revokedDrive, slowDrive, fullDrive]) await linkDrive(user, project, drive);
  await signIn(page, user);
  await revokeDrive(user, revokedDrive);
  await setDriveBehavior(user, slowDrive, { isStallingWrites: true });
  await setDriveBehavior(user, fullDrive, { isFull: true });
  await uploadPhoto(user, project);
  await openProject(page, project.name);
  await saveWhenVisible(getButton(page, "Reconnect drive"), "drive-alert");
  await getButton(page, "Project settings").click();
  await saveWhenVisible(getText(page, /^Syncing$/), "drive-sync-reconnect");
  await getButton(page, "Add another drive").evaluate((element) => element.scrollIntoView(false));
  await saveScreenshots(page, "drive-sync-states");
  await setDriveBehavior(user, slowDrive, {});
  await getButton(page, "Back").click();
  await getTab(page, "Account").click();
  await getButton(page, "Drives Reconnect drive").scrollIntoViewIfNeeded();
  await saveScreenshots(page, "drive-account-row");
  await getButton(page, /^Drives/).click();
  await saveScreenshots(page, "drives");
  await getButton(page, "Disconnect Dropbox").click();
  await saveScreenshots(page, "drive-disconnect");
});

test("exporting a report", async ({ page }) => {
  await setPlan(user, "pro");
  const items = [{ photoId: (await uploadPhoto(user, project)).id, title: "Footing forms" }];
  const { data: report } = await user.http.post(`/projects/${project.id}/reports`, {
    title: "Foundation inspection",
    items,
  });
  await user.http.post(`/reports/${report.id}/pdf`);
  const drive = await connectDrive(user, "dropbox", accountEmail);
  await setDriveBehavior(user, drive, { isFull: true });
  await signIn(page, user);
  await openApp(page, `/reports/${project.id}/${report.id}`);
  await saveWhenVisible(getButton(page, "Export to drive"), "drive-export-action");
  await getButton(page, "Export to drive").click();
  await saveScreenshots(page, "drive-choice");
  await getButton(page, `Dropbox ${accountEmail}`).click();
  await saveWhenVisible(getButton(page, "Jobs"), "drive-export-folders");
  await getButton(page, "Export to this folder").click();
  await saveWhenVisible(getButton(page, "Try again"), "drive-export-failed");
  await setDriveBehavior(user, drive, { isStallingWrites: true });
  await getButton(page, "Try again").click();
  await saveWhenVisible(getText(page, "Saving to your drive"), "drive-export-pending");
  await setDriveBehavior(user, drive, {});
  await saveWhenVisible(getText(page, "Foundation inspection.pdf"), "drive-export-done");
});
