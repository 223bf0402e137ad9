import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import {
  capturePhoto,
  createResponseError,
  getRecord,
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
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  setOnline(true);
  await waitForAttemptCount(services, record, 1);

  services.uploadWorker.retryUpload(record.id);

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds(user, project)).toEqual([record.id]);
});

test("the delays between attempts are 5 s, 30 s, 2 min, then 10 min", async () => {
  installFakeTimers();
  interceptUploads(phone, (config) => Promise.reject(createResponseError(config, 503, "unavailable")));
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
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
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);

  await exhaustAttempts(services, record);

  expect(getRecord(services, record.id)).toMatchObject({ state: "failed", errorCode: "network_error" });
  expect(phone.deviceStore.getState().crashReports).toHaveLength(1);
});

test.each(["isOnline", "isForeground"])("regaining %s requeues a photo that failed on 5xx", async (stateKey) => {
  interceptUploads(phone, (config, sendRequest, requestNumber) =>
    requestNumber <= 10 ? Promise.reject(createResponseError(config, 500, "internal_error")) : sendRequest(config),
  );
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  await exhaustAttempts(services, record);

  phone.deviceStore.setState({ [stateKey]: false });
  phone.deviceStore.setState({ [stateKey]: true });

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds(user, project)).toEqual([record.id]);
});

test("a successful upload requeues a photo that failed on network errors", async () => {
  interceptUploads(phone, (config, sendRequest, requestNumber) =>
    requestNumber <= 10 ? Promise.reject(createNetworkError(config)) : sendRequest(config),
  );
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  await exhaustAttempts(services, record);

  await capturePhoto(services, project);

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds(user, project)).toHaveLength(2);
});

test("an attempt that a disconnection interrupts does not count", async () => {
  const requests = interceptUploads(phone, (config, sendRequest) => {
    setOnline(false);
    return sendRequest(config);
  });
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);

  setOnline(true);

  await waitUntil(() => requests.length === 1 && services.uploadWorker.isIdle());
  expect(getRecord(services, record.id)).toMatchObject({ state: "queued", attemptCount: 0 });
});

test.each([
  [402, "storage_limit"],
  [403, "role_forbidden"],
  [404, "project_not_found"],
])("status %i fails at once and keeps the file", async (status, code) => {
  const stateChanges = [];
  interceptUploads(phone, (config) => Promise.reject(createResponseError(config, status, code)));
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  services.uploadQueueStore.subscribe(() => stateChanges.push(getRecord(services, record.id)));

  setOnline(true);

  await waitUntil(() => stateChanges.some(({ errorCode }) => errorCode));
  expect(stateChanges.find(({ errorCode }) => errorCode)).toMatchObject({ state: "failed", errorCode: code });
  expect(phone.host.fileMap.has(record.localPath)).toBe(true);
});
