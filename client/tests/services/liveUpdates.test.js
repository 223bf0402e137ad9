import { QueryObserver } from "@tanstack/react-query";

import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { listProjects } from "../../api/projects";
import { getPhotoKey, PROJECT_LIST_KEY } from "../../api/queryKeys";
import { waitUntil } from "../support/captures";
import { createTestPhone, startServices } from "../support/testPhone";

const NodeWebSocket = globalThis.WebSocket;
let sockets;

beforeEach(() => {
  sockets = [];
  globalThis.WebSocket = class extends NodeWebSocket {
    constructor(url) {
      super(url);
      this.once("message", () => sockets.push(this));
    }
  };
});

/** Starts the services of an Editor who is looking at the project list, and waits until they have caught up. */
async function startMemberApp() {
  const owner = await createTestUser();
  const project = await createProject(owner);
  const member = await addMember(owner, project, "editor");
  const phone = createTestPhone();
  const services = await startServices(phone, member);
  const observer = new QueryObserver(services.queryClient, {
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => listProjects(services.http),
  });
  observer.subscribe(() => {});
  await waitUntil(() => sockets.length === 1 && services.queryClient.isFetching() === 0);
  const initialProjects = observer.getCurrentResult().data;

  async function waitForChangedProjects() {
    await waitUntil(() => observer.getCurrentResult().data !== initialProjects);
    return observer.getCurrentResult().data;
  }

  const renameProject = (name) => owner.http.patch(`/projects/${project.id}`, { name });
  return { owner, project, member, phone, services, renameProject, waitForChangedProjects };
}

test("a teammate's change arrives without a refresh", async () => {
  const { renameProject, waitForChangedProjects } = await startMemberApp();

  await renameProject("Cedar Court");

  expect(await waitForChangedProjects()).toMatchObject([{ name: "Cedar Court" }]);
});

test("the socket's URL has no token", async () => {
  await startMemberApp();

  expect(sockets[0].url).toBe(`${process.env.TEST_API_URL.replace("http", "ws")}/events`);
});

test("a dropped socket reconnects and catches up", async () => {
  const { renameProject, waitForChangedProjects } = await startMemberApp();

  sockets[0].terminate();
  await renameProject("Cedar Court");

  expect(await waitForChangedProjects()).toMatchObject([{ name: "Cedar Court" }]);
});

test.each(["isOnline", "isForeground"])("the app catches up when %s becomes true again", async (stateKey) => {
  const { phone, renameProject, waitForChangedProjects } = await startMemberApp();
  phone.deviceStore.setState({ [stateKey]: false });
  await waitUntil(() => sockets[0].readyState === NodeWebSocket.CLOSED);
  await renameProject("Cedar Court");

  phone.deviceStore.setState({ [stateKey]: true });

  expect(await waitForChangedProjects()).toMatchObject([{ name: "Cedar Court" }]);
});

test("removal deletes the project and its photos from the phone's cache", async () => {
  const { owner, project, member, services, waitForChangedProjects } = await startMemberApp();
  const photo = await uploadPhoto(owner, project);
  await waitForChangedProjects();
  services.queryClient.setQueryData(getPhotoKey(photo.id), photo);

  await owner.http.delete(`/projects/${project.id}/members/${member.membershipId}`);
  await waitUntil(() => services.queryClient.getQueryData(PROJECT_LIST_KEY).length === 0);

  expect(services.queryClient.getQueryData(getPhotoKey(photo.id))).toBeUndefined();
});

test("a password change on another device signs this one out", async () => {
  const { member, services } = await startMemberApp();
  const { email, password, http } = member;
  const { accessToken } = (await http.post("/auth/login", { email, password })).data;

  await http.put(
    "/me/password",
    { password, newPassword: "a different password" },
    { headers: { Authorization: `Bearer ${accessToken}` } },
  );
  await waitUntil(() => services.session.store.getState().status !== "signedIn");

  expect(services.session.store.getState()).toMatchObject({ status: "signedOut", signOutReason: "expired" });
});
