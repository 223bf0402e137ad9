import { focusManager, onlineManager } from "@tanstack/react-query";

import { createTokenManager } from "./auth/tokenManager";
import { createUserServices } from "./userServices";
import { logOut, refreshTokens } from "../api/auth";
import { createHttpClient } from "../api/httpClient";
import { createPendingInvitationStore } from "../store/pendingInvitationStore";
import { createSessionStore } from "../store/sessionStore";

const CREDENTIALS_KEY = "credentials";

/** Tracks who is signed in, and starts and stops that user's services. An entry point creates one. */
export function createSession({ adapters, apiUrl }) {
  if (!apiUrl) throw new Error("apiUrl is missing: set EXPO_PUBLIC_API_URL when building the app");

  const { appState, crashReporter, network, secureStorage } = adapters;
  const httpOptions = { apiUrl, transport: network.httpTransport };
  const anonymousHttp = createHttpClient(httpOptions);
  const store = createSessionStore();
  const pendingInvitationStore = createPendingInvitationStore(adapters.keyValueStorage);
  let restoration;
  let pendingSignIn;

  // Services and hooks read the connection and foreground state from these two managers.
  onlineManager.setEventListener(network.subscribe);
  focusManager.setEventListener(appState.subscribe);

  async function startUserServices({ user, refreshToken, accessToken }) {
    const tokenManager = createTokenManager({
      initialTokens: { refreshToken, accessToken },
      requestTokens: (token) => refreshTokens(anonymousHttp, token),
      saveRefreshToken: (token) => secureStorage.setValue(CREDENTIALS_KEY, { user, refreshToken: token }),
      onExpired: ({ code }) => endSession(code === "account_deleted" ? "accountDeleted" : "expired"),
    });
    const http = createHttpClient({ ...httpOptions, tokenManager });
    const userServices = createUserServices({ adapters, user, http, tokenManager });
    await userServices.start();
    store.setState({ status: "signedIn", signOutReason: null, userServices });
  }

  async function startSession({ user: { id, email, displayName }, refreshToken, accessToken }) {
    const credentials = { user: { id, email, displayName }, refreshToken };
    await secureStorage.setValue(CREDENTIALS_KEY, credentials);
    await startUserServices({ ...credentials, accessToken });
  }

  async function endSession(signOutReason = null) {
    const { userServices } = store.getState();
    userServices.stop();
    // The services have stopped, so a keychain error must not leave the signed-in screens open.
    await secureStorage.deleteValue(CREDENTIALS_KEY).catch((error) => crashReporter.reportError(error));
    await userServices.deleteCachedData();
    // Nobody can sign in to a deleted account again, so its pending uploads would stay on the phone forever.
    if (signOutReason === "accountDeleted") {
      await userServices.deleteLocalData().catch((error) => crashReporter.reportError(error));
    }
    store.setState({ status: "signedOut", signOutReason });
  }

  async function restoreSession() {
    await pendingInvitationStore.getState().loadCode();
    const credentials = await secureStorage.getValue(CREDENTIALS_KEY);
    if (credentials) await startUserServices(credentials);
    else store.setState({ status: "signedOut" });
  }

  return {
    store,
    anonymousHttp,
    pendingInvitationStore,

    /** Resumes the stored session once, for the screens and the background task. It works offline. */
    restore() {
      restoration ??= restoreSession().catch((error) => {
        restoration = null;
        throw error;
      });
      return restoration;
    },

    /**
     * Only the first of overlapping sign-ins takes effect. A second set of services would outlive the sign-out.
     * @param {import("../api/schema").AuthResponse} authResponse
     */
    async signIn(authResponse) {
      if (store.getState().status === "signedIn") return;
      await (pendingSignIn ??= startSession(authResponse).finally(() => (pendingSignIn = null)));
    },

    /** Pending uploads stay on the phone, and resume when their author signs in again. */
    async signOut() {
      const refreshToken = store.getState().userServices.tokenManager.getRefreshToken();
      await endSession();
      // Offline, the server's session is left to expire; the phone no longer has its tokens.
      logOut(anonymousHttp, refreshToken).catch(() => {});
    },

    /** Signs out, and erases everything of the user's on this phone. */
    handleAccountDeleted: () => endSession("accountDeleted"),
  };
}
