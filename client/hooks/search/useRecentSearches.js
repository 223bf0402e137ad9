import { usePreference } from "../usePreference";

const MAX_RECENT_SEARCH_COUNT = 6;

/** The user's latest searches on this phone, newest first. */
export function useRecentSearches() {
  const [recentSearches, saveSearches] = usePreference("recentSearches");
  const omitSearch = (text) => recentSearches.filter((search) => search.toLowerCase() !== text.toLowerCase());

  return {
    recentSearches,
    addSearch: (text) => saveSearches([text, ...omitSearch(text)].slice(0, MAX_RECENT_SEARCH_COUNT)),
    removeSearch: (text) => saveSearches(omitSearch(text)),
  };
}
