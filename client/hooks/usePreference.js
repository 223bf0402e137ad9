import { useStore } from "zustand";

import { useUserServices } from "./useSession";

/** Like useState, for the key `name` of the user's preferences on this phone. */
export function usePreference(name) {
  const { preferencesStore } = useUserServices();
  const value = useStore(preferencesStore, (preferences) => preferences[name]);
  return [value, (newValue) => preferencesStore.setState({ [name]: newValue })];
}
