import { AxiosError } from "axios";

import { createTestImage } from "./images";
import { createNetworkError, interceptRequests, startServices } from "./testPhone";
import { listPhotos } from "../../../dev/testing/apiData.mjs";
import { formatCapturedAt } from "../../utils/dates";

export const READINGS = { lat: 45.52306, lng: -122.67648, accuracyM: 4, altitudeM: 52, headingDeg: 47 };

const WAIT_TIMEOUT_MS = 90_000;
const SCHEDULER_NAMES = ["hrtime", "nextTick", "performance", "queueMicrotask", "setImmediate"];
const TIMER_NAMES = ["setTimeout", "clearTimeout", "setInterval", "clearInterval", "clearImmediate"];
const FRAME_CALLBACK_NAMES = ["requestAnimationFrame", "cancelAnimationFrame"];
const { setTimeout: setRealTimeout } = globalThis;

/** Fakes only timers and the date, so that HTTP requests still work. */
export function installFakeTimers() {
  jest.useFakeTimers({ doNotFake: SCHEDULER_NAMES });
}

/** Stops the date, and leaves every timer real. jest.useRealTimers() restores it. */
export function freezeDate() {
  jest.useFakeTimers({ doNotFake: [...SCHEDULER_NAMES, ...TIMER_NAMES, ...FRAME_CALLBACK_NAMES] });
}

/** Polls on the real clock. With fake timers, it runs those that are due without advancing the time. */
export async function waitUntil(isSatisfied) {
  const deadlineMs = performance.now() + WAIT_TIMEOUT_MS;
  while (!(await isSatisfied())) {
    if (performance.now() > deadlineMs) throw new Error(`condition was not met: ${isSatisfied}`);
    if (globalThis.setTimeout !== setRealTimeout) jest.advanceTimersByTime(0);
    await new Promise((resolve) => setRealTimeout(resolve, 5));
  }
}

const toFrameUri = (bytes) => `data:image/jpeg;base64,${Buffer.from(bytes).toString("base64")}`;

export const getRecord = (services, id) => services.uploadQueueStore.getState().records[id];

/** Resolves to the record once it has `state`. */
export async function waitForState(services, { id }, state) {
  await waitUntil(() => getRecord(services, id)?.state === state);
  return getRecord(services, id);
}

/** Resolves once the record's unsuccessful attempt number `attemptCount` has ended. */
export const waitForAttemptCount = (services, { id }, attemptCount) =>
  waitUntil(() => getRecord(services, id).attemptCount === attemptCount && services.uploadWorker.isIdle());

/** The sorted ids of the photos that the server has in `project`. */
export const listPhotoIds = async (user, project) => (await listPhotos(user, project)).map(({ id }) => id).sort();

/** Presses the shutter, and resolves to the unstamped record. */
export async function capturePhoto(services, project, { frameBytes, ...options } = {}) {
  const frameUri = toFrameUri(frameBytes ?? (await createTestImage({ width: 64, height: 48 })));
  return services.capturePipeline.capturePhoto({
    takePicture: async () => frameUri,
    project,
    capturedAt: formatCapturedAt(new Date()),
    readings: READINGS,
    ...options,
  });
}

/** Resolves to the stamped records of `photoCount` captures. The phone must be offline. */
export async function queuePhotos(services, project, photoCount = 1) {
  const records = [];
  for (let index = 0; index < photoCount; index++) records.push(await capturePhoto(services, project));
  return Promise.all(records.map((record) => waitForState(services, record, "queued")));
}

/** Launches the services of an offline `phone` and queues photos. Resolves to the services, then each record. */
export async function startWithPhotos({ phone, user, project }, photoCount) {
  const services = await startServices(phone, user);
  return [services, ...(await queuePhotos(services, project, photoCount))];
}

/** Like interceptRequests, for POST /photos alone. Returns the list of the intercepted requests. */
export function interceptUploads(phone, intercept) {
  const requests = [];
  interceptRequests(phone, (config, sendRequest) => {
    if (config.url !== "/photos") return sendRequest(config);
    requests.push(config);
    return intercept(config, sendRequest, requests.length);
  });
  return requests;
}

/** An interceptor for interceptUploads. The server commits the first upload, and its response does not arrive. */
export async function loseFirstResponse(config, sendRequest, requestNumber) {
  const response = await sendRequest(config);
  if (requestNumber === 1) throw createNetworkError(config);
  return response;
}

export function createResponseError(config, status, code) {
  const response = { status, data: { code, detail: "simulated" }, headers: {}, config };
  return new AxiosError("simulated response", AxiosError.ERR_BAD_RESPONSE, config, null, response);
}

export const createPortalResponse = (config) => ({ status: 200, data: "<html>Sign in</html>", headers: {}, config });
