import { randomUUID } from "node:crypto";

import { createProject, createTestUser, listPhotos, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { installFakeTimers, queuePhotos, waitForState, waitUntil } from "../support/captures";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let user;
let phone;
let services;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });
const listEdits = () => services.editQueueStore.getState().edits;
const buildNewProject = () => ({ id: randomUUID(), name: "Cedar Court" });
const fillFreePlan = () => Promise.all([createProject(user), createProject(user)]);

async function restartApp() {
  terminateApp();
  services = await startServices(phone);
}

beforeEach(async () => {
  user = await createTestUser();
  phone = createTestPhone();
  services = await startServices(phone, user);
});

test("a project, its center, a photo and a caption made offline sync in order after a restart", async () => {
  const project = buildNewProject();
  setOnline(false);
  await services.editQueue.submitNewProject(project);
  await services.editQueue.submitProjectEdit(project.id, { centerLat: 45.5, centerLng: -122.5 });
  const [record] = await queuePhotos(services, project);
  await services.editQueue.submitPhotoEdit(record.id, { caption: " Footing " });
  await restartApp();

  setOnline(true);

  await waitUntil(() => listEdits().length === 0);
  expect(await listPhotos(user, project)).toMatchObject([{ id: record.id, caption: "Footing" }]);
  expect((await user.http.get(`/projects/${project.id}`)).data.centerLat).toBe(45.5);
});

test("the last of several offline edits to an uploaded photo wins", async () => {
  const project = await createProject(user);
  const photo = await uploadPhoto(user, project);
  setOnline(false);
  for (const changes of [{ caption: "First" }, { tags: ["rebar"] }, { caption: "Second" }]) {
    await services.editQueue.submitPhotoEdit(photo.id, changes);
  }

  setOnline(true);

  await waitUntil(() => listEdits().length === 0);
  expect(await listPhotos(user, project)).toMatchObject([{ caption: "Second", tags: ["rebar"] }]);
});

test("online, a project over the plan's limit is rejected at once and not kept", async () => {
  await fillFreePlan();
  // With real timers, the submission stops waiting for a slow response.
  installFakeTimers();

  const submission = services.editQueue.submitNewProject(buildNewProject()).finally(() => jest.useRealTimers());

  await expect(submission).rejects.toMatchObject({ status: 402 });
  expect(listEdits()).toEqual([]);
});

test("the photos of an offline project that is refused stay, and can be moved", async () => {
  const [otherProject] = await fillFreePlan();
  const project = buildNewProject();
  setOnline(false);
  await services.editQueue.submitNewProject(project);
  const [record] = await queuePhotos(services, project);
  setOnline(true);
  await waitUntil(() => listEdits()[0].errorCode === "project_limit");

  await services.uploadQueue.movePhoto(record.id, otherProject.id);

  await waitForState(services, record, "uploaded");
  expect(await listPhotos(user, otherProject)).toHaveLength(1);
});
