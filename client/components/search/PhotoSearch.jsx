import { Keyboard } from "react-native";
import { KeyboardAvoidingView } from "react-native-keyboard-controller";

import { SearchBox } from "./SearchBox";
import { SearchResults } from "./SearchResults";
import { SearchShortcuts } from "./SearchShortcuts";
import { useIsSearchLocked } from "../../hooks/search/useIsSearchLocked";
import { useRecentSearches } from "../../hooks/search/useRecentSearches";
import { useSearchText } from "../../hooks/search/useSearchText";
import { useIsOnline } from "../../hooks/useDeviceState";
import { MAX_QUERY_LENGTH } from "../../utils/searchText";
import { LockedFeature } from "../plans/LockedFeature";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { ScrollContent } from "../ui/ScrollContent";

/** The search box and what goes under it, for one project, or for all of them when `projectId` is null. */
export function PhotoSearch({ projectId, autoFocus }) {
  const isOnline = useIsOnline();
  const isLocked = useIsSearchLocked(projectId);
  const { text, queryText, setText, submitText } = useSearchText();
  const { addSearch } = useRecentSearches();

  function handleSearch(searchText) {
    submitText(searchText);
    if (searchText.trim() && searchText.length <= MAX_QUERY_LENGTH) addSearch(searchText.trim());
    Keyboard.dismiss();
  }

  function renderContent() {
    if (!isOnline) {
      const message = "It picks up again as soon as you have signal.";
      return <EmptyState icon="cloud-offline-outline" title="Search needs a connection." message={message} />;
    }
    if (!queryText) return <SearchShortcuts onSearch={handleSearch} />;
    if (queryText.length > MAX_QUERY_LENGTH) {
      return (
        <ScrollContent>
          <Banner message={`Use ${MAX_QUERY_LENGTH} characters or fewer.`} />
        </ScrollContent>
      );
    }
    return (
      <SearchResults
        key={projectId}
        projectId={projectId}
        text={queryText}
        onSearch={handleSearch}
        onPhotoOpen={() => handleSearch(queryText)}
      />
    );
  }

  if (isLocked) return <LockedFeature reason="search_not_included" />;
  return (
    <>
      <SearchBox
        label="Search photos"
        placeholder="Search in your own words"
        value={text}
        autoFocus={autoFocus && isOnline}
        onChangeText={setText}
        onSubmit={handleSearch}
        onClear={() => submitText("")}
      />
      <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
        {renderContent()}
      </KeyboardAvoidingView>
    </>
  );
}
