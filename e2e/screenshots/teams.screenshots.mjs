import { createProject, createTestUser } from "../../dev/testing/apiData.mjs";
import { addMember, inviteMember } from "../../dev/testing/teamData.mjs";
import { getButton, getField, getTab, getText, openApp, openProject, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "../support/longestNames.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { openSheet, saveSheetScreenshots } from "../support/sheetScreenshots.mjs";

test.beforeEach(emulatePhone);

test("members and their sheets", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await openProject(page, "Alder Street Residence");
  await getTab(page, "Members").click();
  await expect(getText(page, "4 members")).toBeVisible();
  await saveScreenshots(page, "members");
  await saveSheetScreenshots(page, "Invite people", "members-invite");
  await saveSheetScreenshots(page, /^sam.ortiz@/, "members-invitation");
  await openSheet(page, /^Dan Kowalski/);
  await saveScreenshots(page, "members-role");
  await saveSheetScreenshots(page, "Remove from project", "members-remove");
});

test("no members, and an invalid address", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner, { name: "Cedar Court Duplex" });
  await signIn(page, owner);
  await openProject(page, project.name);
  await getTab(page, "Members").click();
  await expect(getText(page, "It’s just you so far")).toBeVisible();
  await saveScreenshots(page, "members-empty");
  await getButton(page, "Invite people").click();
  await getField(page, "Email").fill("dan@example.com, linh@example");
  await getButton(page, "Send invitation").click();
  await expect(getText(page, "doesn’t look like an email address")).toBeVisible();
  await saveScreenshots(page, "members-invite-invalid");
  await getButton(page, "Close").click();
  await expect(getButton(page, "Keep editing")).toBeInViewport();
  await saveScreenshots(page, "members-invite-discard");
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
  await expect(page.getByLabel("Loading members")).toBeVisible();
  await saveScreenshots(page, "members-loading");
  await page.route("**/members", (route) => route.abort());
  await Promise.all(pendingRoutes.map((route) => route.abort()));
  await expect(getButton(page, "Retry")).toBeVisible();
  await saveScreenshots(page, "members-error");
  await page.unroute("**/members");
  await getButton(page, "Retry").click();
  await expect(getText(page, "2 members")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await expect(getText(page, "You’re offline")).toBeVisible();
  await saveScreenshots(page, "members-offline");
  await getButton(page, /^María/).click();
  await page.getByRole("radio", { name: "Viewer" }).click();
  await getButton(page, "Save role").click();
  await expect(getText(page, "Check your connection")).toBeVisible();
  await saveScreenshots(page, "members-role-offline");
});

test("unconfirmed projects", async ({ page }) => {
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
});
