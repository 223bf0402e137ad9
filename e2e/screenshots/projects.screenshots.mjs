import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import { getButton, getField, getText, setDeviceState, signIn } from "../support/app.mjs";
import { DEMO_OWNER } from "../support/demoData.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { createUserWithManyProjects, LONGEST_PROJECT } from "../support/projects.mjs";
import { emulatePhone, saveScreenshots } from "../support/screenshots.mjs";
import { saveQueryStates, saveWhenVisible } from "../support/stateScreenshots.mjs";

test.beforeEach(emulatePhone);

test("project list", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await saveWhenVisible(getText(page, "You’re on this site"), "projects");
});

test("project list of a Viewer, with the longest name", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner, LONGEST_PROJECT);
  await uploadPhoto(owner, project);
  await signIn(page, await addMember(owner, project, "viewer"));
  await saveWhenVisible(getText(page, project.name), "projects-viewer");
});

test("project list without data", async ({ page }) => {
  await saveQueryStates(page, "projects", "/projects", () => signIn(page, DEMO_OWNER));
});

test("first project", async ({ page }) => {
  await signIn(page, await createTestUser());
  await saveWhenVisible(getText(page, "Create your first project"), "projects-empty");
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill("Cedar Court Duplex");
  await getButton(page, "Use my location").click();
  await expect(getField(page, "Site centre (optional)")).not.toBeEmpty();
  await saveScreenshots(page, "new-project");
  await getButton(page, "Back").click();
  await saveWhenVisible(getButton(page, "Keep editing"), "new-project-discard");
});

test("many projects, offline", async ({ page }) => {
  await signIn(page, await createUserWithManyProjects());
  await expect(getText(page, "You’re on this site")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await saveWhenVisible(getText(page, "You’re offline"), "projects-cached");
  await getField(page, "Find a project").fill("cedar");
  await expect(getText(page, "You’re on this site")).toBeHidden();
  await saveScreenshots(page, "projects-search");
  await getField(page, "Find a project").fill("harbor");
  await saveWhenVisible(getText(page, "No project matches"), "projects-search-empty");
});

test("invalid new project, offline and without location", async ({ page }) => {
  await signIn(page, await createTestUser());
  await expect(getText(page, "Create your first project")).toBeVisible();
  await setDeviceState(page, { isOnline: false, locationPermission: "blocked" });
  await getButton(page, "New project").click();
  await getField(page, "Site centre (optional)").fill("behind the church");
  await getField(page, "Site radius in metres").fill("0");
  await getButton(page, "Create project").click();
  await expect(getText(page, "Enter whole metres")).toBeVisible();
  await getButton(page, "Use my location").click();
  await saveWhenVisible(getButton(page, "Settings"), "new-project-invalid");
});
