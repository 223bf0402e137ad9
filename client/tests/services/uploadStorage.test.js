import { randomUUID } from "node:crypto";

import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { getMetadataPath, getTemporaryPath } from "../../utils/storagePaths";
import { getRecord, queuePhotos, waitForState } from "../support/captures";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

const DAY_MS = 24 * 60 * 60 * 1000;

let user;
let project;
let phone;
let services;

async function restartApp() {
  terminateApp();
  services = await startServices(phone);
}

async function deleteCopiesAfter(durationMs) {
  jest.spyOn(Date, "now").mockReturnValue(Date.now() + durationMs);
  await services.uploadQueue.deleteExpiredCopies();
}

const listPhotoFiles = () => [...phone.host.fileMap.keys()].filter((path) => path.includes("/projects/"));

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  phone = createTestPhone({ isOnline: false });
  services = await startServices(phone, user);
});
afterEach(() => jest.restoreAllMocks());

test("a photo and its metadata are stored by user and project, under relative paths", async () => {
  const [{ id }] = await queuePhotos(services, project);

  const stem = `users/${user.id}/projects/${project.id}/${id}`;
  expect(listPhotoFiles().sort()).toEqual([`${stem}.jpg`, `${stem}.json`]);
});

test.each([
  ["lost", (keyValueMap) => keyValueMap.clear()],
  ["damaged", (keyValueMap) => keyValueMap.set(`users/${user.id}/uploads/damaged`, "{")],
])("a %s index is rebuilt from the files", async (_name, breakIndex) => {
  const [record] = await queuePhotos(services, project);
  breakIndex(phone.host.keyValueMap);

  await restartApp();

  expect(getRecord(services, record.id)).toEqual(record);
});

test("a lost metadata file is rebuilt from the index", async () => {
  const [record] = await queuePhotos(services, project);
  phone.host.fileMap.delete(getMetadataPath(record.localPath));

  await restartApp();

  expect(JSON.parse(await phone.adapters.files.readText(getMetadataPath(record.localPath)))).toEqual(record);
});

test("a record without an index entry survives a termination while its metadata file is replaced", async () => {
  const [record] = await queuePhotos(services, project);
  const { fileMap, keyValueMap } = phone.host;
  const metadataPath = getMetadataPath(record.localPath);
  fileMap.set(getTemporaryPath(metadataPath), fileMap.get(metadataPath));
  fileMap.delete(metadataPath);
  keyValueMap.clear();

  await restartApp();

  expect(getRecord(services, record.id)).toEqual(record);
});

test("a pending record whose image is gone is shown as failed", async () => {
  const [record] = await queuePhotos(services, project);
  phone.host.fileMap.delete(record.localPath);

  await restartApp();

  expect(getRecord(services, record.id)).toMatchObject({ state: "failed", errorCode: "file_unreadable" });
});

test("a capture survives a restart when key-value storage is full", async () => {
  jest.spyOn(phone.adapters.keyValueStorage, "setValue").mockRejectedValue(new Error("database or disk is full"));
  const [record] = await queuePhotos(services, project);

  await restartApp();

  expect(getRecord(services, record.id)).toEqual(record);
});

test("a version's markup survives a restart without entering key-value storage", async () => {
  const fields = {
    id: randomUUID(),
    kind: "markup",
    photoId: randomUUID(),
    projectId: project.id,
    markupJson: "shapes",
  };
  await services.uploadQueue.enqueueVersion(fields, new Uint8Array(1));

  await restartApp();

  expect(getRecord(services, fields.id).markupJson).toBe("shapes");
  expect([...phone.host.keyValueMap.values()].join()).not.toContain("shapes");
});

test("5,000 records survive a restart, in order", async () => {
  const ids = Array.from({ length: 5000 }, () => randomUUID());
  for (const id of ids) {
    await services.uploadQueue.enqueueVersion(
      { id, kind: "edit", photoId: "photo", projectId: project.id },
      new Uint8Array(1),
    );
  }

  await restartApp();

  expect([...services.uploadQueueStore.getState().pendingRecords.keys()]).toEqual(ids);
});

test("pending photos are hidden from the next account, and resume for their author", async () => {
  const teammate = await addMember(user, project, "editor");
  const viewer = await addMember(user, project, "viewer");
  const records = await queuePhotos(services, project, 3);
  const { session } = services;
  await session.signOut();
  await session.signIn(teammate.authResponse);
  phone.deviceStore.setState({ isOnline: true });
  expect(session.store.getState().userServices.uploadQueueStore.getState().records).toEqual({});

  await session.signOut();
  const { data: authResponse } = await user.http.post("/auth/login", { email: user.email, password: user.password });
  await session.signIn(authResponse);

  await Promise.all(records.map((record) => waitForState(session.store.getState().userServices, record, "uploaded")));
  expect((await listPhotos(viewer, project)).map((photo) => photo.uploaderId)).toEqual([user.id, user.id, user.id]);
});

test.each([
  [6.9, 2],
  [7, 0],
])("%d days after its upload, a photo has %i files on the phone", async (dayCount, expectedFileCount) => {
  const [record] = await queuePhotos(services, project);
  phone.deviceStore.setState({ isOnline: true });
  await waitForState(services, record, "uploaded");

  await deleteCopiesAfter(dayCount * DAY_MS);

  expect(listPhotoFiles()).toHaveLength(expectedFileCount);
});

test("freeing space deletes the files of an uploaded photo, and keeps those of a pending one", async () => {
  const [uploadedRecord] = await queuePhotos(services, project);
  phone.deviceStore.setState({ isOnline: true });
  await waitForState(services, uploadedRecord, "uploaded");
  phone.deviceStore.setState({ isOnline: false });
  const [{ localPath }] = await queuePhotos(services, project);

  await services.uploadQueue.deleteAllUploadedCopies();

  expect(listPhotoFiles().sort()).toEqual([localPath, getMetadataPath(localPath)]);
});

test("a photo that is not uploaded never expires", async () => {
  const [record] = await queuePhotos(services, project);

  await deleteCopiesAfter(365 * DAY_MS);

  expect(listPhotoFiles()).toContain(record.localPath);
});
