import { createStore } from "zustand";
import { persist } from "zustand/middleware";

import { getUserDirectory } from "../utils/storagePaths";

const DEFAULT_PREFERENCES = {
  lastProjectId: null,
  captureTags: null,
  flashMode: "off",
  isFullResolution: false,
  reportPageSize: null,
  recentSearches: [],
};

/** One user's preferences on this phone. `setState` saves them; `persist.rehydrate()` loads them. */
export function createPreferencesStore({ keyValueStorage, userId }) {
  return createStore(
    persist(() => DEFAULT_PREFERENCES, {
      name: `${getUserDirectory(userId)}/preferences`,
      storage: {
        getItem: keyValueStorage.getValue,
        setItem: keyValueStorage.setValue,
        removeItem: keyValueStorage.deleteValue,
      },
      skipHydration: true,
    }),
  );
}
