import { DeferredPhotosNotice } from "./DeferredPhotosNotice";
import { GallerySkeleton } from "./GallerySkeleton";
import { PhotoGrid } from "./PhotoGrid";
import { useGalleryPhotos } from "../../hooks/gallery/useGalleryPhotos";
import { usePhotoSelection } from "../../hooks/gallery/usePhotoSelection";
import { useOpenPhoto } from "../../hooks/photos/useOpenPhoto";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { useUserServices } from "../../hooks/useSession";
import { invalidateProject } from "../../services/cache/queryCache";
import { trimGalleryPages } from "../../services/photos/galleryQueries";
import { FilterSummary } from "../filters/FilterSummary";
import { SelectionActionBar } from "../selection/SelectionActionBar";
import { SelectionHeader } from "../selection/SelectionHeader";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";

/**
 * A project's photos that match `filter`, with selection. The selection's header replaces `header`. `footer` follows
 * the last photo. With `onClearFilter`, a line above the photos has their number.
 */
export function FilteredPhotos({ project, filter, header, footer, emptyState, scrollPositionRef, onClearFilter }) {
  const { queryClient } = useUserServices();
  const gallery = useGalleryPhotos(project.id, { filter });
  const { query, photos, dayCounts, totalCount, isOfflineResult, loadNextPage } = gallery;
  const selection = usePhotoSelection(gallery);
  const openPhoto = useOpenPhoto(gallery);
  const refreshProps = usePullToRefresh(() => invalidateProject(queryClient, project.id));
  const isEmpty = photos.length === 0 && Boolean(query.data || project.isPending);

  function handleReturnToTop() {
    // A selected photo on a removed page would leave the selection.
    if (!selection.isActive) trimGalleryPages(queryClient, project.id);
  }

  return (
    <>
      {selection.isActive ? <SelectionHeader selection={selection} /> : header}
      {photos.length > 0 && onClearFilter && (
        <FilterSummary
          photoCount={query.data || isOfflineResult ? totalCount : undefined}
          isOfflineResult={isOfflineResult}
          onClear={selection.isActive ? undefined : onClearFilter}
        />
      )}
      {photos.length > 0 && (
        <PhotoGrid
          key={JSON.stringify(filter)}
          photos={photos}
          dayCounts={dayCounts}
          selection={selection}
          scrollPositionRef={scrollPositionRef}
          ListFooterComponent={
            <>
              <PagedListFooter query={query} errorMessage="Some photos couldn’t be loaded." />
              {query.isSuccess && !query.hasNextPage && footer}
            </>
          }
          renderScrolledOverlay={(scrollToTop) => (
            <DeferredPhotosNotice project={project} filter={filter} onPress={scrollToTop} />
          )}
          onReturnToTop={handleReturnToTop}
          onPhotoPress={openPhoto}
          onEndReached={loadNextPage}
          onEndReachedThreshold={1.5}
          {...refreshProps}
        />
      )}
      {isEmpty && emptyState}
      {photos.length === 0 && !isEmpty && (
        <QueryFallback query={query} subject="the photos" skeleton={<GallerySkeleton />} />
      )}
      <SelectionActionBar selection={selection} />
    </>
  );
}
