import { useEffect, useMemo } from "react";
import { Keyboard, View } from "react-native";

import { MAX_CONTENT_WIDTH } from "../../config/theme";
import { usePhotoSelection } from "../../hooks/gallery/usePhotoSelection";
import { useOpenPhoto } from "../../hooks/photos/useOpenPhoto";
import { useProjects } from "../../hooks/projects/useProjects";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatCount } from "../../utils/text";
import { PhotoGrid } from "../gallery/PhotoGrid";
import { SelectionActionBar } from "../selection/SelectionActionBar";
import { SelectionHeader } from "../selection/SelectionHeader";
import { PagedListFooter } from "../ui/PagedListFooter";

/** `results` is a result of useSearchResults. With `hasProjectNames`, the header of a day names its project. */
export function SearchResultGrid({ results: { query, photos, summary, loadNextPage }, hasProjectNames, onPhotoOpen }) {
  const projects = useProjects().data ?? [];
  const isTotalCapped = summary.isCapped && query.hasNextPage;
  const selection = usePhotoSelection({ photos, query, totalCount: isTotalCapped ? undefined : summary.photoCount });
  const openPhoto = useOpenPhoto({ photos, totalCount: summary.photoCount, isTotalCapped, loadNextPage });
  const refreshProps = usePullToRefresh(query.refetch);
  const dayCounts = useMemo(() => Object.assign({}, ...query.data.pages.map((page) => page.dayCounts)), [query.data]);

  useEffect(() => {
    if (selection.isActive) Keyboard.dismiss();
  }, [selection.isActive]);

  function formatProjectNames(day) {
    const dayProjects = projects.filter((project) => day.photos.some((photo) => photo.projectId === project.id));
    return dayProjects.length > 1 ? formatCount(dayProjects.length, "project") : dayProjects[0]?.name;
  }

  function handlePhotoPress(photo) {
    onPhotoOpen();
    openPhoto(photo);
  }

  return (
    <>
      <View className="w-full max-w-content self-center">
        <SelectionHeader selection={selection} />
      </View>
      <PhotoGrid
        photos={photos}
        dayCounts={dayCounts}
        selection={selection}
        maxWidth={MAX_CONTENT_WIDTH}
        formatDayDetail={hasProjectNames ? formatProjectNames : undefined}
        ListFooterComponent={<PagedListFooter query={query} errorMessage="Some results couldn’t be loaded." />}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        onPhotoPress={handlePhotoPress}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        {...refreshProps}
      />
      <SelectionActionBar selection={selection} />
    </>
  );
}
