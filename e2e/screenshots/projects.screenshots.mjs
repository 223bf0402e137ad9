import { createProject, createTestUser, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { addMember } from "../../dev/testing/teamData.mjs";
import { getButton, getField, getText, setDeviceState, signIn } from "../support/app.mjs";
import { expect, test } from "../support/fixtures.mjs";
import { createUserWithManyProjects, holdProjectList, LONGEST_PROJECT } from "../support/projects.mjs";
import { DEMO_OWNER, emulatePhone, saveScreenshots } from "../support/screenshots.mjs";

test.beforeEach(emulatePhone);

test("project list", async ({ page }) => {
  await signIn(page, DEMO_OWNER);
  await expect(getText(page, "You’re on this site")).toBeVisible();
  await saveScreenshots(page, "projects");
});

test("project list of a Viewer, with the longest name", async ({ page }) => {
  const owner = await createTestUser();
  const project = await createProject(owner, LONGEST_PROJECT);
  await uploadPhoto(owner, project);
  await signIn(page, await addMember(owner, project, "viewer"));
  await expect(getText(page, project.name)).toBeVisible();
  await saveScreenshots(page, "projects-viewer");
});

test("project list while loading and after an error", async ({ page }) => {
  const releaseRequests = await holdProjectList(page);
  await signIn(page, DEMO_OWNER);
  await expect(page.getByRole("progressbar", { name: "Loading projects" })).toBeVisible();
  await saveScreenshots(page, "projects-loading");
  releaseRequests("abort");
  await expect(getButton(page, "Retry")).toBeVisible();
  await saveScreenshots(page, "projects-error");
});

test("first project", async ({ page }) => {
  await signIn(page, await createTestUser());
  await expect(getText(page, "Create your first project")).toBeVisible();
  await saveScreenshots(page, "projects-empty");
  await getButton(page, "New project").click();
  await getField(page, "Project name").fill("Cedar Court Duplex");
  await getButton(page, "Use my location").click();
  await expect(getField(page, "Site centre (optional)")).not.toBeEmpty();
  await saveScreenshots(page, "new-project");
  await getButton(page, "Back").click();
  await expect(getButton(page, "Keep editing")).toBeVisible();
  await saveScreenshots(page, "new-project-discard");
});

test("many projects, offline", async ({ page }) => {
  await signIn(page, await createUserWithManyProjects());
  await expect(getText(page, "You’re on this site")).toBeVisible();
  await setDeviceState(page, { isOnline: false });
  await expect(getText(page, "You’re offline")).toBeVisible();
  await saveScreenshots(page, "projects-offline");
  await getField(page, "Find a project").fill("cedar");
  await expect(getText(page, "You’re on this site")).toBeHidden();
  await saveScreenshots(page, "projects-search");
  await getField(page, "Find a project").fill("harbor");
  await expect(getText(page, "No project matches")).toBeVisible();
  await saveScreenshots(page, "projects-search-empty");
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
  await expect(getButton(page, "Settings")).toBeVisible();
  await saveScreenshots(page, "new-project-invalid");
});
