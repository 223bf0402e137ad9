import { randomUUID } from "node:crypto";

import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { runBackgroundSync } from "../../services/uploads/backgroundSync";
import {
  capturePhoto,
  createPortalResponse,
  createResponseError,
  getRecord,
  installFakeTimers,
  interceptUploads,
  queuePhotos,
  waitForState,
  waitUntil,
} from "../support/captures";
import { createTestImage } from "../support/images";
import {
  createNetworkError,
  createTestPhone,
  createTestSession,
  startServices,
  terminateApp,
} from "../support/testPhone";

let user;
let project;
let phone;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });
const listPhotoIds = async (photoProject = project) =>
  (await listPhotos(user, photoProject)).map(({ id }) => id).sort();
const waitForAttemptCount = (services, { id }, attemptCount) =>
  waitUntil(() => getRecord(services, id).attemptCount === attemptCount && services.uploadWorker.isIdle());

async function loseFirstResponse(config, sendRequest, requestNumber) {
  const response = await sendRequest(config);
  if (requestNumber === 1) throw createNetworkError(config);
  return response;
}

/** Queues photos offline. */
async function startWithPhotos(photoCount) {
  const services = await startServices(phone, user);
  return [services, ...(await queuePhotos(services, project, photoCount))];
}

async function exhaustAttempts(services, record) {
  setOnline(true);
  for (let attemptCount = 1; attemptCount <= 10; attemptCount++) {
    await waitForAttemptCount(services, record, attemptCount);
    if (attemptCount < 10) services.uploadWorker.retryUpload(record.id);
  }
}

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  phone = createTestPhone({ isOnline: false });
});
afterEach(() => jest.useRealTimers());

test("a retry after a lost response leaves one photo", async () => {
  interceptUploads(phone, loseFirstResponse);
  const [services, record] = await startWithPhotos(1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);

  services.uploadWorker.retryUpload(record.id);

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds()).toEqual([record.id]);
});

test("the delays between attempts are 5 s, 30 s, 2 min, then 10 min", async () => {
  installFakeTimers();
  interceptUploads(phone, (config) => Promise.reject(createResponseError(config, 503, "unavailable")));
  const [services, record] = await startWithPhotos(1);
  setOnline(true);

  for (const [index, delayMs] of [5_000, 30_000, 120_000, 600_000, 600_000].entries()) {
    await waitForAttemptCount(services, record, index + 1);
    jest.advanceTimersByTime(delayMs - 1);
    expect(getRecord(services, record.id).state).toBe("queued");
    jest.advanceTimersByTime(1);
    expect(getRecord(services, record.id).state).toBe("uploading");
  }
});

test("the tenth failure marks the photo failed and is reported once", async () => {
  interceptUploads(phone, (config) => Promise.reject(createNetworkError(config)));
  const [services, record] = await startWithPhotos(1);

  await exhaustAttempts(services, record);

  expect(getRecord(services, record.id)).toMatchObject({ state: "failed", errorCode: "network_error" });
  expect(phone.deviceStore.getState().crashReports).toHaveLength(1);
});

test.each(["isOnline", "isForeground"])("regaining %s requeues a photo that failed on 5xx", async (stateKey) => {
  interceptUploads(phone, (config, sendRequest, requestNumber) =>
    requestNumber <= 10 ? Promise.reject(createResponseError(config, 500, "internal_error")) : sendRequest(config),
  );
  const [services, record] = await startWithPhotos(1);
  await exhaustAttempts(services, record);

  phone.deviceStore.setState({ [stateKey]: false });
  phone.deviceStore.setState({ [stateKey]: true });

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds()).toEqual([record.id]);
});

test("a successful upload requeues a photo that failed on network errors", async () => {
  interceptUploads(phone, (config, sendRequest, requestNumber) =>
    requestNumber <= 10 ? Promise.reject(createNetworkError(config)) : sendRequest(config),
  );
  const [services, record] = await startWithPhotos(1);
  await exhaustAttempts(services, record);

  await capturePhoto(services, project);

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds()).toHaveLength(2);
});

test("an attempt that a disconnection interrupts does not count", async () => {
  const requests = interceptUploads(phone, (config, sendRequest) => {
    setOnline(false);
    return sendRequest(config);
  });
  const [services, record] = await startWithPhotos(1);

  setOnline(true);

  await waitUntil(() => requests.length === 1 && services.uploadWorker.isIdle());
  expect(getRecord(services, record.id)).toMatchObject({ state: "queued", attemptCount: 0 });
});

test("two photos upload at a time", async () => {
  const [services, ...records] = await startWithPhotos(4);

  setOnline(true);

  expect(records.map(({ id }) => getRecord(services, id).state)).toEqual([
    "uploading",
    "uploading",
    "queued",
    "queued",
  ]);
});

test("an unreadable photo shows its reason and does not block the others", async () => {
  const [services, first, unreadable, last] = await startWithPhotos(3);
  phone.host.fileMap.delete(unreadable.localPath);

  setOnline(true);

  await waitUntil(() => services.uploadWorker.isIdle());
  expect(await listPhotoIds()).toEqual([first.id, last.id].sort());
  expect(getRecord(services, unreadable.id)).toMatchObject({ state: "failed", errorCode: "file_unreadable" });
});

test("half a JPEG in transit is rejected, and the local copy stays queued", async () => {
  interceptUploads(phone, (config, sendRequest) => {
    const file = config.data.get("file");
    config.data.set("file", new File([file.slice(0, file.size >> 1)], "photo.jpg"));
    return sendRequest(config);
  });
  const [services, record] = await startWithPhotos(1);

  setOnline(true);

  await waitForAttemptCount(services, record, 1);
  expect(getRecord(services, record.id)).toMatchObject({ state: "queued", errorCode: "sha256_mismatch" });
  expect(phone.host.fileMap.get(record.localPath).size).toBe(record.sizeBytes);
});

test("a damaged local file fails without further attempts", async () => {
  const [services, record] = await startWithPhotos(1);
  await phone.adapters.files.writeFile(record.localPath, "damaged");

  setOnline(true);

  expect(await waitForState(services, record, "failed")).toMatchObject({ errorCode: "file_damaged", attemptCount: 1 });
});

test.each([
  ["a captive portal's page", createPortalResponse],
  ["JSON without the sha256", (config) => ({ ...createPortalResponse(config), data: { status: "ok" } })],
])("status 200 with %s does not mark the photo uploaded", async (_name, createResponse) => {
  interceptUploads(phone, createResponse);
  const [services, record] = await startWithPhotos(1);

  setOnline(true);

  await waitForAttemptCount(services, record, 1);
  expect(getRecord(services, record.id)).toMatchObject({ state: "queued", uploadedAtMs: null });
});

test.each([
  [402, "storage_limit"],
  [403, "role_forbidden"],
  [404, "project_not_found"],
])("status %i fails at once and keeps the file", async (status, code) => {
  const stateChanges = [];
  interceptUploads(phone, (config) => Promise.reject(createResponseError(config, status, code)));
  const [services, record] = await startWithPhotos(1);
  services.uploadQueueStore.subscribe(() => stateChanges.push(getRecord(services, record.id)));

  setOnline(true);

  await waitUntil(() => stateChanges.some(({ errorCode }) => errorCode));
  expect(stateChanges.find(({ errorCode }) => errorCode)).toMatchObject({ state: "failed", errorCode: code });
  expect(phone.host.fileMap.has(record.localPath)).toBe(true);
});

test("five photos of a deleted project can be moved to another", async () => {
  const otherProject = await createProject(user);
  const [services, ...records] = await startWithPhotos(5);
  await user.http.delete(`/projects/${project.id}`);
  setOnline(true);
  await Promise.all(records.map((record) => waitForState(services, record, "failed")));

  for (const { id } of records) await services.uploadQueue.movePhoto(id, otherProject.id);

  await Promise.all(records.map((record) => waitForState(services, record, "uploaded")));
  expect(await listPhotoIds(otherProject)).toHaveLength(5);
});

test("moving a photo whose response was lost moves the server's copy", async () => {
  const otherProject = await createProject(user);
  interceptUploads(phone, loseFirstResponse);
  const [services, record] = await startWithPhotos(1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);

  await services.uploadQueue.movePhoto(record.id, otherProject.id);

  await waitForState(services, record, "uploaded");
  expect([await listPhotoIds(), await listPhotoIds(otherProject)]).toEqual([[], [record.id]]);
});

test("moving a photo whose server copy is in a deleted project uploads a new copy", async () => {
  const otherProject = await createProject(user);
  interceptUploads(phone, loseFirstResponse);
  const [services, record] = await startWithPhotos(1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);
  await user.http.delete(`/projects/${project.id}`);

  await services.uploadQueue.movePhoto(record.id, otherProject.id);

  await waitUntil(() => services.uploadQueueStore.getState().pendingRecords.size === 0);
  expect(await listPhotos(user, otherProject)).toMatchObject([{ sha256: record.sha256 }]);
});

test("a photo that is deleted while it uploads does not stay on the server", async () => {
  interceptUploads(phone, async (config, sendRequest) => {
    const response = await sendRequest(config);
    if (config.data.get("id") === deleted.id) await services.uploadQueue.discardPhoto(deleted.id);
    return response;
  });
  const [services, deleted, next] = await startWithPhotos(2);

  setOnline(true);

  await waitUntil(() => services.uploadWorker.isIdle() && services.editQueueStore.getState().edits.length === 0);
  expect(await listPhotoIds()).toEqual([next.id]);
});

test("a deleted photo whose upload commits after the first deletion is deleted again", async () => {
  let commitUpload;
  interceptUploads(phone, (config, sendRequest) => {
    commitUpload = () => sendRequest({ ...config, signal: undefined });
    throw createNetworkError(config);
  });
  const [services, record] = await startWithPhotos(1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);
  await services.uploadQueue.discardPhoto(record.id);
  await waitUntil(services.editQueue.isIdle);

  await commitUpload();
  services.editQueue.retryAllEdits();

  await waitUntil(services.editQueue.isIdle);
  expect(await listPhotoIds()).toEqual([]);
});

test("the versions of a pending photo upload after it, in order", async () => {
  const [services, photo] = await startWithPhotos(1);
  const versions = [];
  for (const width of [1600, 16]) {
    const fields = { id: randomUUID(), kind: "edit", photoId: photo.id, projectId: project.id };
    versions.push(await services.uploadQueue.enqueueVersion(fields, await createTestImage({ width, height: width })));
  }

  setOnline(true);

  await Promise.all(versions.map((version) => waitForState(services, version, "uploaded")));
  expect(await listPhotos(user, project)).toMatchObject([{ currentVersionId: versions[1].id }]);
});

test("uploads finish on a full disk", async () => {
  const [services, record] = await startWithPhotos(1);

  phone.deviceStore.setState({ freeBytes: 0, isOnline: true });

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds()).toEqual([record.id]);
});

test("the background task uploads without the app's screens", async () => {
  await startWithPhotos(3);
  terminateApp();
  phone.deviceStore.setState({ isOnline: true, isForeground: false });

  await runBackgroundSync(await createTestSession(phone));

  expect(await listPhotoIds()).toHaveLength(3);
});
