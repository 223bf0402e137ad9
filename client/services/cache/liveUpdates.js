import { focusManager, onlineManager } from "@tanstack/react-query";

import { openEventSocket } from "../../api/eventSocket";

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;

/** The jitter keeps phones from reconnecting all at once after a server restart. */
function getReconnectDelayMs(failureCount) {
  return Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Refetches what teammates change, while the app is online and in the foreground. Returns a stop function. */
export function startLiveUpdates({ http, tokenManager, queryRefresher }) {
  let closeSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function handleEvent({ type, projectId, photoIds }) {
    failureCount = 0;
    if (type === "projectChanged") queryRefresher.refreshProject(projectId, photoIds);
    // "ready" starts each connection, and anything may have changed while there was none.
    if (type === "ready" || type === "userChanged") queryRefresher.refreshAll();
  }

  function handleDisconnect({ isUnauthenticated }) {
    // The next connection then refreshes the token, which signs the user out if the session has ended.
    if (isUnauthenticated) tokenManager.expireAccessToken(tokenManager.store.getState().accessToken);
    closeSocket = null;
    reconnectTimer = setTimeout(updateConnection, getReconnectDelayMs(failureCount++));
  }

  function closeConnection() {
    closeSocket?.();
    closeSocket = null;
  }

  function updateConnection() {
    clearTimeout(reconnectTimer);
    if (onlineManager.isOnline() && focusManager.isFocused()) {
      const { getAccessToken } = tokenManager;
      closeSocket ??= openEventSocket(http, { getAccessToken, onEvent: handleEvent, onDisconnect: handleDisconnect });
    } else {
      closeConnection();
    }
  }

  const unsubscribeFunctions = [onlineManager.subscribe(updateConnection), focusManager.subscribe(updateConnection)];
  updateConnection();

  return () => {
    unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
    clearTimeout(reconnectTimer);
    closeConnection();
  };
}
