import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import {
  installFakeTimers,
  interceptUploads,
  listPhotoIds,
  loseFirstResponse,
  startWithPhotos,
  waitForAttemptCount,
  waitForState,
  waitUntil,
} from "../support/captures";
import { createNetworkError, createTestPhone } from "../support/testPhone";

let user;
let project;
let phone;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  phone = createTestPhone({ isOnline: false });
});
afterEach(() => jest.useRealTimers());

test("five photos of a deleted project can be moved to another", async () => {
  const otherProject = await createProject(user);
  const [services, ...records] = await startWithPhotos({ phone, user, project }, 5);
  await user.http.delete(`/projects/${project.id}`);
  setOnline(true);
  await Promise.all(records.map((record) => waitForState(services, record, "failed")));

  for (const { id } of records) await services.uploadQueue.movePhoto(id, otherProject.id);

  await Promise.all(records.map((record) => waitForState(services, record, "uploaded")));
  expect(await listPhotoIds(user, otherProject)).toHaveLength(5);
});

test("moving a photo whose response was lost moves the server's copy", async () => {
  const otherProject = await createProject(user);
  interceptUploads(phone, loseFirstResponse);
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);

  await services.uploadQueue.movePhoto(record.id, otherProject.id);

  await waitForState(services, record, "uploaded");
  expect([await listPhotoIds(user, project), await listPhotoIds(user, otherProject)]).toEqual([[], [record.id]]);
});

test("moving a photo whose server copy is in a deleted project uploads a new copy", async () => {
  const otherProject = await createProject(user);
  interceptUploads(phone, loseFirstResponse);
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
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
  const [services, deleted, next] = await startWithPhotos({ phone, user, project }, 2);

  setOnline(true);

  await waitUntil(() => services.uploadWorker.isIdle() && services.editQueueStore.getState().edits.length === 0);
  expect(await listPhotoIds(user, project)).toEqual([next.id]);
});

test("a deleted photo whose upload commits after the first deletion is deleted again", async () => {
  installFakeTimers();
  let commitUpload;
  interceptUploads(phone, (config, sendRequest) => {
    commitUpload = () => sendRequest({ ...config, signal: undefined });
    throw createNetworkError(config);
  });
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);
  await services.uploadQueue.discardPhoto(record.id);
  await waitUntil(services.editQueue.isIdle);

  await commitUpload();
  services.editQueue.retryAllEdits();

  await waitUntil(services.editQueue.isIdle);
  expect(await listPhotoIds(user, project)).toEqual([]);
});
