import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openProject,
  signIn,
} from "./support/app.mjs";
import { allowDriveAccess } from "./support/drives.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, generateEmail, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";
import { connectDrive, linkDrive, listDriveFiles, revokeDrive } from "../dev/testing/drives.mjs";

test("acceptance 11: a revoked drive asks to reconnect, the photo uploads, and reconnecting backfills", async ({
  page,
}) => {
  const user = await createTestUser();
  const project = await createProject(user);
  const drive = await connectDrive(user, "gdrive");
  await linkDrive(user, project, drive);
  await revokeDrive(user, drive);
  await signIn(page, user);
  await openProject(page, project.name);

  await capturePhotos(page);

  await expect(getPhotoCells(page, "Uploaded")).toHaveCount(1);
  await expect(getButton(page, "Reconnect drive")).toBeVisible();
  expect(await listPhotos(user, project)).toHaveLength(1);
  expect(await listDriveFiles(user, drive)).toEqual([]);

  await getTab(page, "Account").click();
  await getButton(page, "Drives Reconnect drive").click();
  await allowDriveAccess(getButton(page, "Reconnect drive"), drive.accountEmail);

  await expect.poll(() => listDriveFiles(user, drive)).toHaveLength(1);
  await expect(getButton(page, "Reconnect drive")).toBeHidden();
});

test("connecting a drive from Project Settings copies the existing photos to a new folder", async ({ page }) => {
  const user = await createTestUser();
  const project = await createProject(user);
  await uploadPhoto(user, project, { capturedAt: "2026-11-23T16:09:00-08:00" });
  const drive = { provider: "sharepoint", accountEmail: generateEmail() };
  await signIn(page, user);
  await openProject(page, project.name);

  await getButton(page, "Project settings").click();
  await getButton(page, /^Sync to a drive/).click();
  await allowDriveAccess(getButton(page, "SharePoint"), drive.accountEmail);
  await getButton(page, "Head Office").click();
  await getButton(page, "Documents").click();
  await getButton(page, "New folder").click();
  await getField(page, "Folder name").fill("Photos");
  await getButton(page, "Create folder").click();
  await expect(getButton(page, "Photos")).toBeVisible();
  await getButton(page, "Sync to this folder").click();

  await expect(getText(page, "Up to date")).toBeVisible();
  expect(await listDriveFiles(user, drive)).toEqual([
    expect.stringContaining("/Head Office/Documents/Photos/Alder Street Residence/2026-11-23/"),
  ]);
});
