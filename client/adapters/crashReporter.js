import { redactPersonalData } from "../utils/redaction";

const REDACTED = "[REDACTED]";
const REDACTED_KEYS = [/token|password|authorization|email|caption|address|stampText/i, /^(lat|lng|tags)$/];

const NOTIFY_URL = "https://notify.bugsnag.com";
// The recovery screen of an uncaught exception waits for this request.
const REACHABILITY_TIMEOUT_MS = 3_000;

const fatalErrorListeners = new Set();
let bugsnagClient = null;

function scrubEvent(event) {
  delete event.device.id;
  event.setUser(REDACTED);
  event.request.clientIp = REDACTED;
  // The library attaches the value of a rejection that is not an Error.
  event.clearMetadata("promise rejection tracking");
  event.errors.forEach((error) => (error.errorMessage = redactPersonalData(error.errorMessage)));
}

/** Resolving to false discards the event, which the library would otherwise store and send later. */
function checkReachability() {
  return fetch(NOTIFY_URL, { method: "HEAD", signal: AbortSignal.timeout(REACHABILITY_TIMEOUT_MS) }).then(
    ({ status }) => status < 500,
    () => false,
  );
}

/** React Native's handler ends the app on a fatal error. Bugsnag calls the handler that precedes its own. */
function interceptFatalErrors() {
  const handleError = globalThis.ErrorUtils.getGlobalHandler();
  globalThis.ErrorUtils.setGlobalHandler((error, isFatal) => {
    if (isFatal && fatalErrorListeners.size > 0) fatalErrorListeners.forEach((listener) => listener());
    else handleError(error, isFatal);
  });
}

export const crashReporter = {
  /** Starts to report unhandled errors. Without `apiKey`, Bugsnag is not loaded and nothing is sent. */
  startReporting(apiKey) {
    interceptFatalErrors();
    if (!apiKey) return;
    // Bugsnag watches the connection through NetInfo, which would otherwise poll a Google server.
    require("@react-native-community/netinfo").configure({ reachabilityShouldRun: () => false });
    bugsnagClient = require("@bugsnag/expo").start({
      apiKey,
      autoTrackSessions: false,
      // Breadcrumbs hold URLs, which hold search text and share tokens.
      enabledBreadcrumbTypes: [],
      maxBreadcrumbs: 0,
      redactedKeys: REDACTED_KEYS,
      logger: null,
      onError: [scrubEvent, checkReachability],
    });
  },

  /** Calls `listener()` instead of ending the app on an uncaught exception. Returns a function that unsubscribes. */
  subscribeToFatalErrors(listener) {
    fatalErrorListeners.add(listener);
    return () => fatalErrorListeners.delete(listener);
  },

  reportError(error, details = {}) {
    bugsnagClient?.notify(error, (event) => event.addMetadata("details", details));
  },
};
