import { createHash } from "node:crypto";

import { createPortalResponse, createResponseError } from "./captures";
import { createNetworkError, createTestPhone } from "./testPhone";
import { createSession } from "../../services/session";
import { getTemporaryPath } from "../../utils/storagePaths";

const TICK_DURATION_MS = 100;
const WRITE_FUNCTION_PATTERN = /^(write|import|set|delete)/;
const SYNCHRONOUS_FUNCTION_NAMES = ["getUri", "getUploadPart", "getFreeBytes"];

const waitForNextTick = () => new Promise((resolve) => setImmediate(resolve));
const waitForever = () => new Promise(() => {});

/**
 * A phone that runs the app's real services and injects faults. Every storage call and request takes ticks of the event
 * loop, so that they interleave, and time advances only through `runTicks`. Fake timers must be installed.
 */
export function createSimulatedPhone({ server, frameBytes, imageFonts }) {
  // In the background the app opens no event socket.
  const { adapters, deviceStore, host } = createTestPhone({ isForeground: false });
  const serverRequests = new Set();
  const requestFaults = [];
  let remainingWriteCount = Infinity;
  let shouldInterruptWrite = false;
  let app;

  /** To the code of a terminated app, no call starts or returns. */
  async function waitWhileAlive(callingApp) {
    await waitForNextTick();
    if (callingApp.isTerminated) await waitForever();
  }

  /** The state of the phone's files between the deletion of `path` and the rename of its replacement. */
  function interruptFileWrite(path, content) {
    host.fileMap.set(getTemporaryPath(path), new Blob([content]));
    host.fileMap.delete(path);
  }

  function wrapStorage(adapter, callingApp) {
    const wrapFunction =
      (name) =>
      async (...parameters) => {
        await waitWhileAlive(callingApp);
        if (WRITE_FUNCTION_PATTERN.test(name) && remainingWriteCount-- === 0) {
          if (shouldInterruptWrite && name === "writeFile") interruptFileWrite(...parameters);
          terminateApp();
          await waitForever();
        }
        const result = await adapter[name](...parameters);
        await waitWhileAlive(callingApp);
        return result;
      };
    const names = Object.keys(adapter).filter((name) => !SYNCHRONOUS_FUNCTION_NAMES.includes(name));
    return { ...adapter, ...Object.fromEntries(names.map((name) => [name, wrapFunction(name)])) };
  }

  async function sendRequest(config, callingApp) {
    const fault = requestFaults.shift();
    const isDisconnected = () => !deviceStore.getState().isOnline || config.signal?.aborted;
    await waitWhileAlive(callingApp);
    if (isDisconnected() || fault === "lostRequest") throw createNetworkError(config);
    if (fault === "serverError") throw createResponseError(config, 503, "unavailable");
    if (fault === "captivePortal") return createPortalResponse(config);

    const request = server.sendRequest(config);
    serverRequests.add(request);
    await Promise.allSettled([request]);
    serverRequests.delete(request);
    await waitWhileAlive(callingApp);
    if (isDisconnected() || fault === "lostResponse") throw createNetworkError(config);
    if (fault === "errorAfterCommit") throw createResponseError(config, 500, "internal_error");
    return request;
  }

  function launchApp() {
    const newApp = { isTerminated: false };
    const files = { ...adapters.files, importFile: (_uri, path) => adapters.files.writeFile(path, frameBytes) };
    const computeSha256 = async (bytes) => createHash("sha256").update(bytes).digest("hex");
    newApp.session = createSession({
      apiUrl: process.env.TEST_API_URL,
      adapters: {
        ...adapters,
        imageFonts,
        crypto: { ...adapters.crypto, computeSha256 },
        files: wrapStorage(files, newApp),
        keyValueStorage: wrapStorage(adapters.keyValueStorage, newApp),
        secureStorage: wrapStorage(adapters.secureStorage, newApp),
        network: { ...adapters.network, httpTransport: (config) => sendRequest(config, newApp) },
      },
    });
    app = newApp;
    app.session.restore();
  }

  function terminateApp() {
    app.isTerminated = true;
    app.session.store.getState().userServices?.stop();
  }

  launchApp();

  return {
    deviceStore,
    host,
    requestFaults,
    terminateApp,
    getSession: () => app.session,

    /** Terminates the app before that storage write or, with `isInterrupted`, in the middle of it. */
    terminateAtWrite({ writeIndex, isInterrupted = false }) {
      remainingWriteCount = writeIndex;
      shouldInterruptWrite = isInterrupted;
    },

    /** A terminated app is launched again on the next tick. */
    async runTicks(tickCount) {
      for (let tick = 0; tick < tickCount; tick++) {
        if (app.isTerminated) launchApp();
        jest.advanceTimersByTime(TICK_DURATION_MS);
        await waitForNextTick();
        await Promise.allSettled(serverRequests);
      }
    },
  };
}
