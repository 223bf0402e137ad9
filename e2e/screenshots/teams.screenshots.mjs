import { createProject, createTestUser, generateEmail } from "../../dev/testing/apiData.mjs";
import { addMember, inviteMember, verifyEmail, waitForMail } from "../../dev/testing/teamData.mjs";
import { getButton, getField, getTab, getText, openApp, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots, saveWebPageScreenshots } from "../support/screenshots.mjs";

const LONGEST_PROJECT_NAME = "Northwest Regional Medical Center Parking Structure and Łódź Pavilion, Phase 2B.";
const LONGEST_DISPLAY_NAME = "María del Carmen Fernández-Villaverde de la Cruz y Wolfeschlegelsteinhausen III.";

test.beforeEach(emulatePhone);

async function saveSheetScreenshots(page, buttonName, name) {
  await getButton(page, buttonName).click();
  await saveScreenshots(page, name);
  await getButton(page, "Close").click();
  await expect(page.getByRole("dialog")).toHaveCount(0);
}

async function createInvitation(fields) {
  const owner = await createTestUser();
  return inviteMember(owner, await createProject(owner), fields);
}

test("members and project settings", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
  await getTab(page, "Members").click();
  await expect(getText(page, "4 members")).toBeVisible();
  await saveScreenshots(page, "members");
  await saveSheetScreenshots(page, "Invite people", "members-invite");
  await saveSheetScreenshots(page, /^sam.ortiz@/, "members-invitation");
  await getButton(page, /^Dan Kowalski/).click();
  await saveScreenshots(page, "members-role");
  await saveSheetScreenshots(page, "Remove from project", "members-remove");

  await getButton(page, "Project settings").click();
  await saveScreenshots(page, "project-settings");
  await saveSheetScreenshots(page, /^Name/, "project-settings-edit");
  await saveSheetScreenshots(page, "Transfer ownership", "project-settings-transfer");
  await saveSheetScreenshots(page, "Delete project", "project-settings-delete");
});

test("invitation from the mail to the project, and the profile", async ({ page }) => {
  const { email, code } = await createInvitation({ role: "viewer" });
  await page.setContent((await waitForMail(email, /invited you/)).html);
  await saveWebPageScreenshots(page, "invitation-mail");
  await page.goto(`${process.env.TEST_API_URL}/dev/mailbox?to=${email}`);
  await getText(page, "invited you").click();
  await saveWebPageScreenshots(page, "dev-mailbox");
  await page.goto(`${process.env.TEST_API_URL}/invitations/unknown`);
  await saveWebPageScreenshots(page, "invitation-page-unknown");
  await page.goto(`${process.env.TEST_API_URL}/invitations/${code}`);
  await saveWebPageScreenshots(page, "invitation-page");

  await openApp(page, `/invitations/${code}`);
  await expect(getText(page, "invited you")).toBeVisible();
  await saveScreenshots(page, "invitation-sign-up");
  await setDeviceState(page, { platformAccount: { email: generateEmail(), displayName: "Sam Ortiz" } });
  await getButton(page, "Continue with Apple").click();
  await expect(getButton(page, "Join project")).toBeVisible();
  await saveScreenshots(page, "invitation-sheet");
  await getButton(page, "Join project").click();
  await getButton(page, "Project settings").click();
  await saveSheetScreenshots(page, "Leave project", "project-settings-leave");

  await getButton(page, "Back").click();
  await getTab(page, "Account").click();
  await getButton(page, /^Profile and sign-in/).click();
  await saveSheetScreenshots(page, "Set a password", "profile-first-password");
  await getButton(page, "Back").click();
  await getButton(page, /^Delete account/).click();
  await saveSheetScreenshots(page, "Delete my account", "confirm-identity-platform");
});

test("invitations on Projects", async ({ page }) => {
  const user = await createTestUser({ displayName: "Sam Ortiz" });
  await verifyEmail(user);
  await createInvitation({ email: user.email });
  await signIn(page, user);
  await expect(getText(page, "invited you")).toBeVisible();
  await saveScreenshots(page, "invitation-on-projects");

  const project = await createProject(user, { name: "Cedar Court Duplex" });
  await openProject(page, project.name);
  await getTab(page, "Members").click();
  await saveScreenshots(page, "members-empty");
  await getButton(page, "Back").click();
  await getButton(page, "Join with a code").click();
  await getField(page, "Invitation code").fill("7KQ2M-X94TB");
  await getButton(page, "Join project").click();
  await expect(getText(page, "can’t find that invitation")).toBeVisible();
  await saveScreenshots(page, "invitation-code");
});

test("forgotten password and profile", async ({ page }) => {
  await openApp(page);
  await getField(page, "Email").fill("sam@example.com");
  await page.getByRole("link", { name: "Forgot password?" }).click();
  await saveScreenshots(page, "password-forgotten");
  await getField(page, "Email").fill(generateEmail());
  await getButton(page, "Send code").click();
  await expect(getField(page, "New password")).toBeVisible();
  await saveScreenshots(page, "password-reset");

  await signIn(page, await createTestUser());
  await getTab(page, "Account").click();
  await saveScreenshots(page, "profile-row");
  await getButton(page, /^Profile and sign-in/).click();
  await saveScreenshots(page, "profile");
  await saveSheetScreenshots(page, /^Name/, "profile-name");
  await saveSheetScreenshots(page, /^Email/, "profile-verify-email");
  await saveSheetScreenshots(page, "Change password", "profile-password");
  await getButton(page, "Back").click();
  await getButton(page, /^Delete account/).click();
  await getButton(page, "Delete my account").click();
  await getField(page, "Password").fill("wrong password");
  await getButton(page, "Delete for good").click();
  await expect(getText(page, "isn’t your current password")).toBeVisible();
  await saveScreenshots(page, "confirm-identity-password");
});

test("members while loading, after an error, with the longest names and offline", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner, { name: LONGEST_PROJECT_NAME });
  await addMember(owner, project, "editor", { displayName: LONGEST_DISPLAY_NAME });
  await inviteMember(owner, project);
  await signIn(page, owner);
  await openProject(page, project.name);
  const pendingRoutes = [];
  await page.route("**/members", (route) => pendingRoutes.push(route));
  await getTab(page, "Members").click();
  await saveScreenshots(page, "members-loading");
  await page.route("**/members", (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(getButton(page, "Retry")).toBeVisible();
  await saveScreenshots(page, "members-error");
  await page.unroute("**/members");
  await getButton(page, "Retry").click();
  await expect(getText(page, "2 members")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await saveScreenshots(page, "members-offline");
  await getButton(page, /^María/).click();
  await page.getByRole("radio", { name: "Viewer" }).click();
  await getButton(page, "Save role").click();
  await expect(getText(page, "Check your connection")).toBeVisible();
  await saveScreenshots(page, "members-role-offline");
});

test("unconfirmed projects, and a Viewer's project settings", async ({ page }) => {
  const owner = await createTestUser();
  const user = await addMember(owner, await createProject(owner, { name: LONGEST_PROJECT_NAME }), "viewer");
  const ownProject = await createProject(user, { name: "Cedar Court Duplex" });
  await inviteMember(user, ownProject, { email: "dan.kowalski@example.com" });
  await user.http.post(`/projects/${ownProject.id}/gallery-links`, {});
  await openApp(page);
  await expect(getButton(page, "Continue with Apple")).toBeVisible();
  await setDeviceState(page, { platformAccount: { email: user.email } });
  await getButton(page, "Continue with Apple").click();
  await expect(getText(page, "Are these your projects?")).toBeVisible();
  await saveScreenshots(page, "unconfirmed-projects");
  await saveSheetScreenshots(page, "Not mine: Cedar Court Duplex", "unconfirmed-project-rejection");

  await getButton(page, `It’s mine: ${LONGEST_PROJECT_NAME}`).click();
  await expect(getText(page, "Is this your project?")).toBeVisible();
  await openProject(page, LONGEST_PROJECT_NAME);
  await getButton(page, "Project settings").click();
  await saveScreenshots(page, "project-settings-viewer");
});
