import { useEffect, useMemo, useReducer, useState } from "react";
import { View } from "react-native";

import { useCaptureAction } from "../../hooks/gallery/useCaptureAction";
import { useGalleryPhotos } from "../../hooks/gallery/useGalleryPhotos";
import { usePhotoSelection } from "../../hooks/gallery/usePhotoSelection";
import { useProject } from "../../hooks/projects/useProjects";
import { useDraftActions } from "../../hooks/reports/useReportDrafts";
import { useGoBack } from "../../hooks/useGoBack";
import { EMPTY_FILTER, isFilterEmpty, updateFilter } from "../../utils/gallery/photoFilter";
import { MAX_ITEM_COUNT } from "../../utils/reports/reportItems";
import { formatCount } from "../../utils/text";
import { OfflineBanner } from "../app/OfflineBanner";
import { ScreenHeader } from "../app/ScreenHeader";
import { DateFilter } from "../filters/DateFilter";
import { TagFilter } from "../filters/TagFilter";
import { GallerySkeleton } from "../gallery/GallerySkeleton";
import { PhotoGrid } from "../gallery/PhotoGrid";
import { SelectionHeader } from "../selection/SelectionHeader";
import { Banner } from "../ui/Banner";
import { BottomBar } from "../ui/BottomBar";
import { Button } from "../ui/Button";
import { EmptyState } from "../ui/EmptyState";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";

function NoPhotosToAdd({ projectId, gallery, filter }) {
  const captureAction = useCaptureAction(useProject(projectId).data);
  const emptyStateProps = { icon: "images-outline", title: "No photos to add" };
  if (!isFilterEmpty(filter)) {
    const message = "Try another date or tag. Photos that are already in the report aren’t shown.";
    return <EmptyState {...emptyStateProps} message={message} />;
  }
  const message =
    gallery.photos.length > 0
      ? "Every photo in this project is already in the report."
      : "This project has no photos yet.";
  return <EmptyState {...emptyStateProps} message={message} action={captureAction} />;
}

function PickerGrid({ projectId, gallery, filter, photos, selection }) {
  const { query, dayCounts, loadNextPage } = gallery;
  // Every loaded photo can be in the draft already, which leaves no list end to scroll to.
  const needsNextPage = photos.length === 0 && query.hasNextPage && query.fetchStatus === "idle" && !query.isError;
  useEffect(() => {
    if (needsNextPage) loadNextPage();
  }, [needsNextPage, loadNextPage]);

  if (photos.length > 0) {
    return (
      <PhotoGrid
        photos={photos}
        dayCounts={dayCounts}
        selection={selection}
        formatDayDetail={() => ""}
        ListFooterComponent={<PagedListFooter query={query} errorMessage="Some photos couldn’t be loaded." />}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
      />
    );
  }
  if (!query.data || query.hasNextPage)
    return <QueryFallback query={query} subject="the photos" skeleton={<GallerySkeleton />} />;
  return <NoPhotosToAdd projectId={projectId} gallery={gallery} filter={filter} />;
}

/** The project's photos that `draft` does not have yet, to choose from. */
export function ReportPhotoPicker({ draft }) {
  const goBack = useGoBack();
  const { addPhotos } = useDraftActions();
  const [filter, changeFilter] = useReducer(updateFilter, EMPTY_FILTER);
  const gallery = useGalleryPhotos(draft.projectId, { filter });
  // The grid must not change while the screen animates out after adding.
  const [includedVersionIds] = useState(() => new Set(draft.items.map((item) => item.versionId)));
  const photos = useMemo(
    () => gallery.photos.filter((photo) => !includedVersionIds.has(photo.currentVersionId)),
    [gallery.photos, includedVersionIds],
  );
  const selection = usePhotoSelection({ ...gallery, photos, isAlwaysActive: true });
  const selectedCount = selection.photos.length;
  const freeCount = MAX_ITEM_COUNT - includedVersionIds.size;

  function handleAdd() {
    addPhotos(draft.id, selection.photos);
    goBack();
  }

  return (
    <>
      <ScreenHeader title="Add photos" subtitle={`Room for ${formatCount(freeCount, "more photo")}`} />
      <OfflineBanner />
      {/* Changing the filter would drop selected photos, so the selection's header replaces it. */}
      {selectedCount > 0 ? (
        <SelectionHeader selection={selection} />
      ) : (
        <View className="flex-row flex-wrap gap-x-2 px-4 pt-2">
          <DateFilter range={filter} onChange={changeFilter} />
          <TagFilter projectId={draft.projectId} tags={filter.tags} onChange={(tags) => changeFilter({ tags })} />
        </View>
      )}
      <View className="flex-1">
        <PickerGrid
          key={JSON.stringify(filter)}
          projectId={draft.projectId}
          gallery={gallery}
          filter={filter}
          photos={photos}
          selection={selection}
        />
      </View>
      <BottomBar>
        {selectedCount > freeCount && (
          <Banner tone="warning" message={`That’s ${formatCount(selectedCount - freeCount, "photo")} too many.`} />
        )}
        <Button
          label={selectedCount > 0 ? `Add ${formatCount(selectedCount, "photo")}` : "Select photos"}
          isDisabled={selectedCount === 0 || selectedCount > freeCount}
          isLoading={selection.loadingDate !== null}
          onPress={handleAdd}
        />
      </BottomBar>
    </>
  );
}
