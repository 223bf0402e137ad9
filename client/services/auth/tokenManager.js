import { focusManager, onlineManager } from "@tanstack/react-query";
import { jwtDecode } from "jwt-decode";
import { createStore } from "zustand";

import { ApiError } from "../../api/ApiError";

const EXPIRY_MARGIN_MS = 90_000;
const EXPIRY_CHECK_INTERVAL_MS = 30_000;

/** Holds the tokens of one sign-in. The access token is only ever in memory. */
export function createTokenManager({ initialTokens, requestTokens, saveRefreshToken, onExpired }) {
  // A store, because image components send the token themselves and must render again when it changes.
  const store = createStore(() => ({ accessToken: null }));
  let refreshToken = initialTokens.refreshToken;
  let expiresAtMs = 0;
  let pendingRefresh = null;
  let isStopped = false;

  function setAccessToken(accessToken) {
    // The lifetime is added to the phone's clock, which may differ from the server's.
    const { iat, exp } = jwtDecode(accessToken);
    expiresAtMs = Date.now() + (exp - iat) * 1000 - EXPIRY_MARGIN_MS;
    store.setState({ accessToken });
  }

  function throwIfStopped() {
    if (isStopped) throw new ApiError({ code: "signed_out", detail: "the session has ended" });
  }

  async function refreshAccessToken() {
    try {
      const tokens = await requestTokens(refreshToken);
      throwIfStopped();
      // Using a refresh token invalidates its predecessor, so it is stored before it is used.
      await saveRefreshToken(tokens.refreshToken);
      refreshToken = tokens.refreshToken;
      setAccessToken(tokens.accessToken);
    } catch (error) {
      if (error.status === 401 && !isStopped) await onExpired(error);
      throw error;
    } finally {
      pendingRefresh = null;
    }
  }

  /** Concurrent callers share one refresh request. */
  async function getAccessToken() {
    throwIfStopped();
    if (Date.now() >= expiresAtMs) await (pendingRefresh ??= refreshAccessToken());
    return store.getState().accessToken;
  }

  if (initialTokens.accessToken) setAccessToken(initialTokens.accessToken);

  return {
    store,
    getAccessToken,
    getRefreshToken: () => refreshToken,

    /** Makes the next request refresh the token, unless `accessToken` has already been replaced. */
    expireAccessToken(accessToken) {
      if (accessToken === store.getState().accessToken) expiresAtMs = 0;
    },

    /** Keeps the access token valid for image requests, which bypass axios. Returns a stop function. */
    start() {
      // A failed refresh is repeated by the next check.
      const checkExpiry = () => onlineManager.isOnline() && getAccessToken().catch(() => {});
      const timer = setInterval(checkExpiry, EXPIRY_CHECK_INTERVAL_MS);
      const unsubscribeFunctions = [focusManager.subscribe(checkExpiry), onlineManager.subscribe(checkExpiry)];
      checkExpiry();
      return () => {
        isStopped = true;
        clearInterval(timer);
        unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
      };
    },
  };
}
