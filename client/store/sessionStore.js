import { createStore } from "zustand";

/**
 * `status` is "restoring", "signedOut" or "signedIn". `userServices` keeps its value after a sign-out, because screens
 * and sheets still read it while they animate out.
 */
export const createSessionStore = () =>
  createStore(() => ({ status: "restoring", isExpired: false, userServices: null }));
