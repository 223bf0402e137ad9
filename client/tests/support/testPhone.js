import { timeoutManager } from "@tanstack/react-query";
import { AxiosError } from "axios";

import { createDeviceStore } from "../../../dev/client/deviceStore";
import { createFakeAdapters } from "../../../dev/client/fakes";
import { readFontFiles } from "../../../dev/scripts/imageFonts.cjs";
import { createSession } from "../../services/session";

// The garbage collection timers of unused queries would keep Jest from exiting. Each function reads its global when it
// is called, so that fake timers apply.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delayMs) => setTimeout(callback, delayMs).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  setInterval: (callback, delayMs) => setInterval(callback, delayMs),
  clearInterval: (timer) => clearInterval(timer),
});

const activeSessions = [];

/** Stops the services of every session, as a termination of the app does. */
export function terminateApp() {
  activeSessions.splice(0).forEach((session) => session.store.getState().userServices?.stop());
}

afterEach(terminateApp);

/** A simulated phone with empty storage. `deviceState` has keys of dev/client/deviceStore.js. */
export function createTestPhone(deviceState = {}) {
  const deviceStore = createDeviceStore();
  deviceStore.setState(deviceState);
  const host = {
    fileMap: new Map(),
    keyValueMap: new Map(),
    secureMap: new Map(),
    httpTransport: "http",
    readFontFiles,
  };
  return { deviceStore, host, adapters: createFakeAdapters({ deviceStore, apiUrl: process.env.TEST_API_URL, host }) };
}

/** Every request of sessions that start later goes through `intercept(config, sendRequest)`. */
export function interceptRequests({ adapters: { network } }, intercept) {
  const sendRequest = network.httpTransport;
  network.httpTransport = async (config) => intercept(config, sendRequest);
}

/** A session as the entry point creates it. With `user`, the phone has that user's stored sign-in. */
export async function createTestSession({ adapters }, user) {
  if (user) {
    const { user: profile, refreshToken } = user.authResponse;
    await adapters.secureStorage.setValue("credentials", { user: profile, refreshToken });
  }
  const session = createSession({ adapters, apiUrl: process.env.TEST_API_URL });
  activeSessions.push(session);
  return session;
}

/** Launches the app's services without its screens. */
export async function startServices(phone, user) {
  const session = await createTestSession(phone, user);
  await session.restore();
  return { session, ...session.store.getState().userServices };
}

export const createNetworkError = (config) => new AxiosError("simulated network error", AxiosError.ERR_NETWORK, config);
