import { NoSearchResults } from "./NoSearchResults";
import { SearchResultGrid } from "./SearchResultGrid";
import { SearchSummary } from "./SearchSummary";
import { MAX_CONTENT_WIDTH } from "../../config/theme";
import { useSearchResults } from "../../hooks/search/useSearchResults";
import { GallerySkeleton } from "../gallery/GallerySkeleton";
import { LockedFeature } from "../plans/LockedFeature";
import { QueryFallback } from "../ui/QueryFallback";

const RESULTS_SKELETON = <GallerySkeleton maxWidth={MAX_CONTENT_WIDTH} />;

export function SearchResults({ projectId, text, onSearch, onPhotoOpen }) {
  const results = useSearchResults(projectId, text);
  const { query, photos, summary } = results;

  if (query.error?.code === "search_not_included") return <LockedFeature reason={query.error.code} />;
  if (!summary) return <QueryFallback query={query} subject="the results" skeleton={RESULTS_SKELETON} />;
  return (
    <>
      <SearchSummary summary={summary} isUpdating={query.isPlaceholderData} />
      {photos.length > 0 ? (
        // With this key, different results start at the top and without a selection.
        <SearchResultGrid
          key={summary.interpretation.label}
          results={results}
          hasProjectNames={!projectId}
          onPhotoOpen={onPhotoOpen}
        />
      ) : (
        <NoSearchResults suggestions={summary.suggestions} onSearch={onSearch} />
      )}
    </>
  );
}
