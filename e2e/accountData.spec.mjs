import { createHash } from "node:crypto";

import { openDeletionLink, openFromAccount, signInAndOpen } from "./support/account.mjs";
import { capturePhotos, getButton, getField, getText, signIn } from "./support/app.mjs";
import { expect, test } from "./support/fixtures.mjs";
import { createProject, createTestUser, downloadBytes, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";
import { fillStorage } from "../dev/testing/plans.mjs";
import { addMember } from "../dev/testing/teamData.mjs";

let user, project;

test.beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  await uploadPhoto(user, project);
});

const computeSha256 = (bytes) => createHash("sha256").update(bytes).digest("hex");

async function confirmDeletion(page) {
  await getButton(page, "Delete my account").click();
  await getField(page, "Password").fill(user.password);
  await getButton(page, "Delete for good").click();
  await expect(getText(page, "Your account was deleted.")).toBeVisible();
}

test("Export my data hands the server's ZIP to the share sheet", async ({ page }) => {
  await signInAndOpen(page, user, "Export my data");

  await getButton(page, "Start export").click();
  await getButton(page, "Download").click();

  await page.waitForFunction(() => globalThis.deviceStore.getState().sharedItems.length > 0);
  const sharedBytes = await page.evaluate(async () =>
    (await fetch(globalThis.deviceStore.getState().sharedItems[0].uri)).bytes(),
  );
  const [dataExport] = (await user.http.get("/exports")).data.items;
  expect(computeSha256(sharedBytes)).toBe(computeSha256(await downloadBytes(user, `/exports/${dataExport.id}/file`)));
});

test("the team keeps a project that was transferred during account deletion", async ({ page }) => {
  const teammate = await addMember(user, project, "admin");
  await signInAndOpen(page, user, "Delete account");

  await getButton(page, "Transfer Alder Street Residence").click();
  await page.getByRole("radio", { name: /Linh Nguyen/ }).click();
  await getButton(page, "Make Linh Nguyen the Owner").click();
  await confirmDeletion(page);

  await expect(getButton(page, "Sign in")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  expect(await listPhotos(teammate, project)).toMatchObject([{ uploaderName: "Former member" }]);
});

test("a pending upload blocks the deletion until its loss is accepted, and is then erased", async ({
  page,
  context,
}) => {
  const readPhoneStorage = async () => JSON.stringify(await context.storageState({ indexedDB: true }));
  await fillStorage(user, project);
  await signIn(page, user);
  await capturePhotos(page);
  await openFromAccount(page, "Delete account");
  await expect(getButton(page, "Delete my account")).toBeDisabled();
  expect(await readPhoneStorage()).toContain(user.id);

  await getButton(page, "Erase too").click();
  await confirmDeletion(page);

  await expect.poll(readPhoneStorage).not.toContain(user.id);
});

test("the app confirms a deletion whose response was lost", async ({ page }) => {
  await signInAndOpen(page, user, "Delete account");
  await expect(getButton(page, "Delete my account")).toBeEnabled();
  await page.route("**/me/deletion", async (route) => {
    if (route.request().method() !== "POST") return route.continue();
    await route.fetch();
    return route.abort();
  });

  await confirmDeletion(page);

  await expect(getButton(page, "Sign in")).toBeVisible();
});

test("the web page deletes an account without the app", async ({ page }) => {
  const teammate = await addMember(user, project, "admin");
  await openDeletionLink(page, user.email);

  await page.getByRole("combobox").selectOption(teammate.membershipId);
  await getButton(page, "Delete my account").click();

  await expect(page.getByRole("heading", { name: "Your account was deleted" })).toBeVisible();
  expect((await teammate.http.get(`/projects/${project.id}`)).data.role).toBe("owner");
});
