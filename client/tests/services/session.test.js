import { createTestUser } from "../../../dev/testing/apiData.mjs";
import { getCurrentUser } from "../../api/users";
import {
  createNetworkError,
  createTestPhone,
  createTestSession,
  interceptRequests,
  startServices,
} from "../support/testPhone";

test("concurrent 401 responses share one refresh", async () => {
  const phone = createTestPhone();
  const requestedUrls = [];
  interceptRequests(phone, (config, sendRequest) => {
    requestedUrls.push(config.url);
    if (config.url === "/me" && !config.isRetry) config.headers.Authorization = "Bearer expired";
    return sendRequest(config);
  });
  const { http, tokenManager } = await startServices(phone, await createTestUser());
  await tokenManager.getAccessToken();
  requestedUrls.length = 0;

  await Promise.all([getCurrentUser(http), getCurrentUser(http), getCurrentUser(http)]);

  expect(requestedUrls.filter((url) => url === "/auth/refresh")).toHaveLength(1);
});

test("a request that gets a second 401 is not repeated again", async () => {
  const phone = createTestPhone();
  let requestCount = 0;
  interceptRequests(phone, (config, sendRequest) => {
    if (config.url === "/me" && ++requestCount <= 2) config.headers.Authorization = "Bearer expired";
    return sendRequest(config);
  });
  const { http } = await startServices(phone, await createTestUser());

  await expect(getCurrentUser(http)).rejects.toMatchObject({ status: 401 });
});

test("the access token is never written to storage", async () => {
  const phone = createTestPhone();
  const { tokenManager } = await startServices(phone, await createTestUser());

  const accessToken = await tokenManager.getAccessToken();

  expect([...phone.host.secureMap.values(), ...phone.host.keyValueMap.values()].join()).not.toContain(accessToken);
});

test("a refresh that fails without a 401 keeps the user signed in", async () => {
  const { http, session } = await startServices(createTestPhone({ isOnline: false }), await createTestUser());

  await expect(getCurrentUser(http)).rejects.toMatchObject({ code: "network_error" });

  expect(session.store.getState().status).toBe("signedIn");
});

test("an HTML page with status 200 is an error", async () => {
  const phone = createTestPhone();
  interceptRequests(phone, (config) => ({ status: 200, data: "<html>Sign in to Wi-Fi</html>", headers: {}, config }));
  const { http } = await startServices(phone, await createTestUser());

  await expect(getCurrentUser(http)).rejects.toMatchObject({ code: "unexpected_response" });
});

test("signing out completes when the keychain fails", async () => {
  const phone = createTestPhone();
  const { session } = await startServices(phone, await createTestUser());
  jest.spyOn(phone.adapters.secureStorage, "deleteValue").mockRejectedValue(new Error("keychain unavailable"));

  await session.signOut();

  expect(session.store.getState().status).toBe("signedOut");
});

test("a refresh stores the rotated refresh token", async () => {
  const phone = createTestPhone();
  const { tokenManager } = await startServices(phone, await createTestUser());

  await tokenManager.getAccessToken();

  const { refreshToken } = await phone.adapters.secureStorage.getValue("credentials");
  expect(refreshToken).toBe(tokenManager.getRefreshToken());
});

test("a refresh response that arrives after signing out stores no credentials", async () => {
  const phone = createTestPhone();
  let releaseRequests;
  const releasePromise = new Promise((resolve) => (releaseRequests = resolve));
  interceptRequests(phone, async (config, sendRequest) => {
    if (config.url === "/auth/logout") throw createNetworkError(config);
    await releasePromise;
    return sendRequest(config);
  });
  const { session, tokenManager } = await startServices(phone, await createTestUser());
  const refreshPromise = tokenManager.getAccessToken();

  await session.signOut();
  releaseRequests();
  await Promise.allSettled([refreshPromise]);

  expect(phone.host.secureMap.size).toBe(0);
});

test("repeated sign-ins start one set of services", async () => {
  const { authResponse } = await createTestUser();
  const session = await createTestSession(createTestPhone());
  const startedServices = new Set();
  session.store.subscribe(({ userServices }) => startedServices.add(userServices));

  await Promise.all([session.signIn(authResponse), session.signIn(authResponse)]);
  await session.signIn(authResponse);

  expect(startedServices.size).toBe(1);
});
