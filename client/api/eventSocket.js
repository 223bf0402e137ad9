// The server sends a heartbeat every 25 s. A connection that a lost signal has broken reports no error of its own.
const IDLE_TIMEOUT_MS = 60_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

/**
 * Opens the /events WebSocket. Returns a function that closes it; `onDisconnect` is called when it ends in any other way.
 * @param {object} options
 * @param {(event: { type: string, projectId?: string, photoIds?: string[] }) => void} options.onEvent
 */
export function openEventSocket(http, { getAccessToken, onEvent, onDisconnect }) {
  const socket = new WebSocket(`${http.defaults.baseURL.replace(/^http/, "ws").replace(/\/$/, "")}/events`);
  let isClosed = false;
  let idleTimer = setTimeout(handleDisconnect, IDLE_TIMEOUT_MS);

  function closeSocket() {
    isClosed = true;
    clearTimeout(idleTimer);
    socket.close();
  }

  function handleDisconnect(event) {
    if (isClosed) return;
    closeSocket();
    onDisconnect({ isUnauthenticated: event?.code === UNAUTHENTICATED_CLOSE_CODE });
  }

  socket.onopen = () =>
    getAccessToken()
      .then((accessToken) => socket.send(JSON.stringify({ accessToken })))
      .catch(handleDisconnect);
  socket.onmessage = ({ data }) => {
    if (isClosed) return;
    clearTimeout(idleTimer);
    idleTimer = setTimeout(handleDisconnect, IDLE_TIMEOUT_MS);
    onEvent(JSON.parse(data));
  };
  socket.onerror = handleDisconnect;
  socket.onclose = handleDisconnect;

  return closeSocket;
}
