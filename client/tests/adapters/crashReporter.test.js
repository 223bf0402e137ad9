// Bugsnag itself runs here. Its only way out, fetch, is replaced.
import { crashReporter } from "../../adapters/crashReporter";

const mockLoadNetInfo = jest.fn();

jest.mock("@react-native-community/netinfo", () => {
  mockLoadNetInfo();
  return require("@react-native-community/netinfo/jest/netinfo-mock");
});
jest.mock("expo-secure-store", () => ({ getItem: () => "cdeviceid0000000000000000", setItem() {} }));

const API_KEY = "0".repeat(32);
const PRIVATE_VALUES = [
  "maria@example.com",
  "https://api.example.com/r/shareToken?q=rebar",
  "45.52306",
  "eyJhbGciOiJIUzI1NiIsInR5cCI6.eyJzdWIiOiIx.c2lnbmF0dXJl",
  '"Alder Street"',
  "users/0b9c2f6e-5d0a-4c53-9a53-1d3f7e8a9b10/temporary/Cedar Court.pdf",
];

const defaultErrorHandler = jest.fn();
let globalErrorHandler = defaultErrorHandler;

/** Resolves to the body of the request that `causeReport()` leads to. */
async function captureRequestBody(causeReport) {
  causeReport();
  await jest.advanceTimersByTimeAsync(1000);
  return globalThis.fetch.mock.lastCall[1].body;
}

beforeAll(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn(async () => ({ ok: true, status: 200, text: async () => "" }));
  globalThis.ErrorUtils = {
    getGlobalHandler: () => globalErrorHandler,
    setGlobalHandler: (handler) => (globalErrorHandler = handler),
  };
});

afterEach(() => globalThis.fetch.mockClear());

describe("without an API key", () => {
  beforeAll(() => crashReporter.startReporting(undefined));

  test("no native module is loaded and nothing is sent", () => {
    crashReporter.reportError(new Error("failure"));

    expect(mockLoadNetInfo).not.toHaveBeenCalled();
    expect(globalThis.fetch).not.toHaveBeenCalled();
  });

  test("a fatal error goes to the subscriber instead of ending the app", () => {
    const listener = jest.fn();
    const unsubscribe = crashReporter.subscribeToFatalErrors(listener);

    globalErrorHandler(new Error("failure"), true);
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
    expect(defaultErrorHandler).not.toHaveBeenCalled();
  });
});

describe("with an API key", () => {
  beforeAll(() => crashReporter.startReporting(API_KEY));

  test("starting sends no session", async () => {
    await jest.advanceTimersByTimeAsync(1000);

    expect(globalThis.fetch).not.toHaveBeenCalled();
  });

  test("an uncaught error is sent without a device id, an address or breadcrumbs", async () => {
    const body = await captureRequestBody(() => globalErrorHandler(new Error("failure"), false));

    expect(JSON.parse(body).events).toMatchObject([
      { unhandled: true, user: { id: "[REDACTED]" }, request: { clientIp: "[REDACTED]" }, breadcrumbs: [] },
    ]);
    expect(JSON.parse(body).events[0].device).not.toHaveProperty("id");
  });

  test("a report is dropped while Bugsnag is unreachable, and is not sent later", async () => {
    globalThis.fetch.mockRejectedValueOnce(new Error("Network Error"));

    crashReporter.reportError(new Error("failure"));
    await jest.advanceTimersByTimeAsync(600_000);

    expect(globalThis.fetch.mock.calls.map(([, { method }]) => method)).toEqual(["HEAD"]);
  });

  test("a fatal error reaches the subscriber while Bugsnag is unreachable", async () => {
    globalThis.fetch.mockRejectedValueOnce(new Error("Network Error"));
    const listener = jest.fn();
    const unsubscribe = crashReporter.subscribeToFatalErrors(listener);

    globalErrorHandler(new Error("failure"), true);
    await jest.advanceTimersByTimeAsync(1000);
    unsubscribe();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test.each(PRIVATE_VALUES)("%s is removed from an error message", async (privateValue) => {
    const body = await captureRequestBody(() => crashReporter.reportError(new Error(`failed for ${privateValue}`)));

    expect(JSON.parse(body).events[0].exceptions[0].message).toMatch(/^failed for \[\w+\]$/);
  });
});
