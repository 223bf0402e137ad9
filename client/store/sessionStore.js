import { createStore } from "zustand";

/**
 * `status` is "restoring", "signedOut" or "signedIn". `userServices` keeps its value after a sign-out, because screens
 * and sheets still read it while they animate out. `signOutReason` is "expired", "accountDeleted" or null.
 */
export const createSessionStore = () =>
  createStore(() => ({ status: "restoring", signOutReason: null, userServices: null }));
