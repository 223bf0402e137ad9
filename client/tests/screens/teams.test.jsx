import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { router } from "expo-router";

import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import { addMember, inviteMember, resetPassword, verifyEmail } from "../../../dev/testing/teamData.mjs";
import { fillFields, findButton, pressButton, renderApp } from "../support/renderApp";

let owner;
let project;

beforeEach(async () => {
  owner = await createTestUser();
  project = await createProject(owner);
});

const openMembers = (user, options) => renderApp({ user, url: `/projects/${project.id}?tab=members`, ...options });
const openSettings = (user) => renderApp({ user, url: `/project-settings/${project.id}` });
const pressRadio = async (name) => fireEvent.press(await screen.findByRole("radio", { name }));
const findProjectHeading = () => screen.findByRole("heading", { name: project.name });

test("several pasted addresses are invited at once, and a member among them is skipped", async () => {
  await openMembers(owner);

  await pressButton("Invite people");
  await fillFields({ Email: `Dan@Example.org, ${owner.email}; linh@example.org` });
  await pressButton("Send invitation");

  expect(await screen.findByText("2 invitations sent")).toBeOnTheScreen();
  expect(await screen.findByText("dan@example.org")).toBeOnTheScreen();
});

test("changing a role saves it", async () => {
  const member = await addMember(owner, project, "editor");
  await openMembers(owner);

  await pressButton(/Linh Nguyen/);
  await pressRadio(/Viewer/);
  await pressButton("Save role");

  await screen.findByText("Linh Nguyen is now a Viewer");
  expect((await member.http.get(`/projects/${project.id}`)).data.role).toBe("viewer");
});

test("canceling the only invitation leaves the empty state", async () => {
  const { email } = await inviteMember(owner, project);
  await openMembers(owner);

  await pressButton(new RegExp(email));
  await pressButton("Cancel invitation");
  await pressButton("Yes, cancel it");

  expect(await screen.findByText("It’s just you so far")).toBeOnTheScreen();
});

test("a 403 shows a message about the role", async () => {
  const admin = await addMember(owner, project, "admin");
  // In the background the app has no socket, so it does not learn of the demotion.
  await openMembers(admin, { deviceState: { isForeground: false } });
  await pressButton("Invite people");
  await owner.http.patch(`/projects/${project.id}/members/${admin.membershipId}`, { role: "editor" });

  await fillFields({ Email: "dan@example.org" });
  await pressButton("Send invitation");

  expect(await screen.findByText(/Your role on this project doesn’t allow that/)).toBeOnTheScreen();
});

test("an Editor has no Members tab", async () => {
  await openMembers(await addMember(owner, project, "editor"));

  await screen.findByRole("tab", { name: "Photos" });

  expect(screen.queryByRole("tab", { name: "Members" })).toBeNull();
});

test("a typed code opens its project", async () => {
  const { code } = await inviteMember(owner, project);
  await renderApp({ user: await createTestUser() });

  await pressButton("Join with a code");
  await fillFields({ "Invitation code": code.toLowerCase().replace("-", " ") });
  await pressButton("Join project");

  expect(await findProjectHeading()).toBeOnTheScreen();
});

test("a link that starts the app offers its invitation to the signed-in user", async () => {
  const { code } = await inviteMember(owner, project);
  await renderApp({ user: await createTestUser(), url: `/invitations/${code}` });

  await pressButton("Join project");

  expect(await findProjectHeading()).toBeOnTheScreen();
});

test("dismissing a link that was opened over a form keeps the typed text", async () => {
  const { code } = await inviteMember(owner, project);
  await renderApp({ user: await createTestUser(), url: "/new-project" });
  await fillFields({ "Project name": "Cedar Court" });

  router.navigate(`/invitations/${code}`);
  await pressButton("Not now");

  expect(await screen.findByDisplayValue("Cedar Court")).toBeOnTheScreen();
});

test("accepting a link that was opened over the camera shows the project", async () => {
  const { code } = await inviteMember(owner, project);
  const user = await createTestUser();
  await createProject(user, { name: "Cedar Court" });
  await renderApp({ user, url: "/camera" });
  await findButton("Take photo");

  router.navigate(`/invitations/${code}`);
  await pressButton("Join project");

  expect(await findProjectHeading()).toBeOnTheScreen();
  expect(screen.queryByLabelText("Take photo", { includeHiddenElements: true })).toBeNull();
});

test("an invitation to a verified email is accepted from Projects", async () => {
  const user = await createTestUser();
  await verifyEmail(user);
  await inviteMember(owner, project, { email: user.email });
  await renderApp({ user });

  await pressButton(`Join ${project.name}`);

  expect(await findProjectHeading()).toBeOnTheScreen();
});

test("rejecting an unconfirmed project removes its card", async () => {
  await renderApp({ user: await resetPassword(await addMember(owner, project, "editor")) });

  await pressButton(`Not mine: ${project.name}`);
  await pressButton("Yes, leave");

  await waitFor(() => expect(screen.queryByText("Is this your project?")).toBeNull());
});

test("an edited radius shows in Project Settings", async () => {
  await openSettings(owner);

  await pressButton(/Site radius/);
  await fillFields({ "Site radius in metres": "1200" });
  await pressButton("Save");

  expect(await screen.findByText("1,200 m")).toBeOnTheScreen();
});

test("after a transfer the previous Owner is an Admin who can leave", async () => {
  await addMember(owner, project, "editor");
  await openSettings(owner);

  await pressButton("Transfer ownership");
  await pressRadio(/Linh Nguyen/);
  await pressButton("Make Linh Nguyen the Owner");

  expect(await screen.findByText("You’re an Admin")).toBeOnTheScreen();
  expect(await findButton("Leave project")).toBeOnTheScreen();
});

test("a transfer without members leads to the Members tab", async () => {
  await renderApp({ user: owner, url: `/projects/${project.id}` });
  await pressButton("Project settings");

  await pressButton("Transfer ownership");
  await pressButton("Go to Members");

  expect(await findButton("Invite people")).toBeOnTheScreen();
});

test("deleting a project returns to Projects without it", async () => {
  await openSettings(owner);

  await pressButton("Delete project");
  await pressButton("Yes, delete it");

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
});

test("leaving a project returns to Projects without it", async () => {
  await openSettings(await addMember(owner, project, "viewer"));

  await pressButton("Leave project");
  await pressButton("Yes, leave");

  expect(await screen.findByText("Create your first project")).toBeOnTheScreen();
});
