import { useStore } from "zustand";

import { useUserServices } from "./useSession";

const MAX_RECENT_SEARCH_COUNT = 6;

/** The user's latest searches on this phone, newest first. */
export function useRecentSearches() {
  const { preferencesStore } = useUserServices();
  const recentSearches = useStore(preferencesStore, (state) => state.recentSearches);

  const saveSearches = (searches) => preferencesStore.setState({ recentSearches: searches });
  const omitSearch = (text) => recentSearches.filter((search) => search.toLowerCase() !== text.toLowerCase());

  return {
    recentSearches,
    addSearch: (text) => saveSearches([text, ...omitSearch(text)].slice(0, MAX_RECENT_SEARCH_COUNT)),
    removeSearch: (text) => saveSearches(omitSearch(text)),
  };
}
