import { createStore } from "zustand";

const STORAGE_KEY = "pendingInvitationCode";

/** The code of an opened invitation link. It belongs to the phone, so it outlasts a sign-up and a restart. */
export const createPendingInvitationStore = (keyValueStorage) =>
  createStore((set) => ({
    code: null,

    async loadCode() {
      set({ code: await keyValueStorage.getValue(STORAGE_KEY) });
    },

    async setCode(code) {
      set({ code });
      await keyValueStorage.setValue(STORAGE_KEY, code);
    },
  }));
