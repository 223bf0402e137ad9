import {
  capturePhotos,
  getButton,
  getField,
  getPhotoCells,
  getTab,
  getText,
  openApp,
  openProject,
  setDeviceState,
  signIn,
} from "./support/app.mjs";
import { expect } from "./support/fixtures.mjs";
import { test } from "./support/secondPhone.mjs";
import { createProject, createTestUser, generateEmail, listPhotos, uploadPhoto } from "../dev/testing/apiData.mjs";
import { addMember, waitForMail } from "../dev/testing/teamData.mjs";

const getPhotoActions = (page) => getButton(page, /^(Mark up|Edit|Delete)$/);

async function createTeam(role) {
  const owner = await createTestUser();
  const project = await createProject(owner);
  return { owner, project, member: await addMember(owner, project, role) };
}

async function openProjectAs(page, user, project) {
  await signIn(page, user);
  await openProject(page, project.name);
}

test("acceptance 6: a Viewer's Photo Detail has no Mark up, Edit or Delete", async ({ page }) => {
  const { owner, project, member } = await createTeam("viewer");
  await uploadPhoto(owner, project, { caption: "Footing rebar" });
  await openProjectAs(page, member, project);

  await getPhotoCells(page).click();

  await expect(getText(page, "Footing rebar").first()).toBeVisible();
  await expect(getPhotoActions(page)).toHaveCount(0);
});

test("a promotion and a caption appear in an open Photo Detail", async ({ page }) => {
  const { owner, project, member } = await createTeam("viewer");
  const photo = await uploadPhoto(owner, project);
  await openProjectAs(page, member, project);
  await getPhotoCells(page).click();
  await expect(getText(page, /^Original received/)).toBeVisible();

  await owner.http.patch(`/projects/${project.id}/members/${member.membershipId}`, { role: "admin" });
  await owner.http.patch(`/photos/${photo.id}`, { caption: "Footing rebar" });

  await expect(getPhotoActions(page)).toHaveCount(3);
  await expect(getText(page, /^Footing rebar$/).first()).toBeVisible();
});

test("acceptance 7: the five photos of a removed Editor stay in the gallery", async ({ page, secondPage }) => {
  const { owner, project, member: editor } = await createTeam("editor");
  const admin = await addMember(owner, project, "admin", { displayName: "Dan Kowalski" });
  for (let index = 0; index < 5; index++) await uploadPhoto(editor, project);
  await Promise.all([openProjectAs(page, admin, project), openProjectAs(secondPage, editor, project)]);

  await getTab(page, "Members").click();
  await getButton(page, /^Linh Nguyen/).click();
  await getButton(page, "Remove from project").click();
  await getButton(page, "Remove").click();

  await expect(getText(secondPage, "No longer available")).toBeVisible();
  await expect(getText(page, "2 members")).toBeVisible();
  await getTab(page, "Photos").click();
  await expect(getButton(page, /^Photo by Linh Nguyen/)).toHaveCount(5);
});

test("one user captures a photo and the other sees it arrive", async ({ page, secondPage }) => {
  const { owner, project, member } = await createTeam("editor");
  await Promise.all([openProjectAs(page, owner, project), openProjectAs(secondPage, member, project)]);
  await expect(getText(page, "No photos yet")).toBeVisible();

  await capturePhotos(secondPage);

  await expect(getButton(page, /^Photo by Linh Nguyen/)).toHaveCount(1);
});

test("a mailed invitation outlasts a restart and a sign-up", async ({ page, secondPage }) => {
  const owner = await createTestUser();
  const project = await createProject(owner);
  const email = generateEmail();
  await openProjectAs(secondPage, owner, project);
  await getTab(secondPage, "Members").click();
  await getButton(secondPage, "Invite people").click();
  await getField(secondPage, "Email").fill(email);
  await getButton(secondPage, "Send invitation").click();

  const [invitationPath] = (await waitForMail(email, /invited you/)).text.match(/\/invitations\/\S+/);
  await page.goto(process.env.TEST_API_URL + invitationPath);
  const appUrl = await page.getByRole("link", { name: "Open in Snapline" }).getAttribute("href");
  await openApp(page, new URL(appUrl).pathname);
  await expect(getText(page, "Maria Reyes invited you as an Editor")).toBeVisible();
  await openApp(page);
  await page.getByRole("link", { name: "Create an account" }).click();
  await getField(page, "Your name").fill("Sam Ortiz");
  await getField(page, "Email").fill(email);
  await getField(page, "Password").fill("long enough");
  await getButton(page, "Create account").click();
  await getButton(page, "Join project").click();

  await expect(page.getByRole("heading", { name: project.name })).toBeVisible();
  await expect(getButton(secondPage, /^Sam Ortiz/)).toBeVisible();
});

test("an unverified member who signs in with Apple confirms their project, and their pending photo uploads", async ({
  page,
}) => {
  const { owner, project, member } = await createTeam("editor");
  await openProjectAs(page, member, project);
  await setDeviceState(page, { isOnline: false });
  await capturePhotos(page);
  await getTab(page, "Account").click();
  await getButton(page, "Sign out").click();
  await page
    .getByRole("dialog")
    .getByRole("button", { name: /^Sign out/ })
    .click();
  await expect(getButton(page, "Sign in")).toBeVisible();
  await setDeviceState(page, { isOnline: true, platformAccount: { email: member.email } });

  await getButton(page, "Continue with Apple").click();
  await getButton(page, `It’s mine: ${project.name}`).click();

  await expect.poll(() => listPhotos(owner, project)).toHaveLength(1);
});
