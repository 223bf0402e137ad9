import { focusManager, onlineManager } from "@tanstack/react-query";

import { createQueryRefresher } from "./queryRefresher";
import { openEventSocket } from "../api/eventSocket";
import { getPhotoKey, getProjectKey, PROJECT_LIST_KEY } from "../api/queryKeys";

const FIRST_RECONNECT_DELAY_MS = 1000;
const MAX_RECONNECT_DELAY_MS = 30_000;
const ALL_QUERIES_KEY = [];

function getChangedQueryKeys({ type, projectId, photoIds }) {
  if (type === "projectChanged")
    return [PROJECT_LIST_KEY, getProjectKey(projectId), ...photoIds.map((photoId) => getPhotoKey(photoId))];
  // "ready" starts each connection, and anything may have changed while there was none.
  return type === "ready" || type === "userChanged" ? [ALL_QUERIES_KEY] : [];
}

/** The jitter keeps phones from reconnecting all at once after a server restart. */
function getReconnectDelayMs(failureCount) {
  return Math.min(FIRST_RECONNECT_DELAY_MS * 2 ** failureCount, MAX_RECONNECT_DELAY_MS) * (0.5 + Math.random() / 2);
}

/** Refetches what teammates change, while the app is online and in the foreground. Returns a stop function. */
export function startLiveUpdates({ http, tokenManager, queryClient }) {
  const refresher = createQueryRefresher(queryClient);
  let closeSocket = null;
  let reconnectTimer = null;
  let failureCount = 0;

  function handleEvent(event) {
    failureCount = 0;
    refresher.scheduleRefresh(getChangedQueryKeys(event));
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
    refresher.stop();
  };
}
