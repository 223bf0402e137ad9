import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { countPhotos } from "../../api/gallery";
import { getProjectKey } from "../../api/queryKeys";
import { getGalleryQueryOptions, SHORT_LIVED_QUERY_OPTIONS } from "../../services/photos/galleryQueries";
import { countPhotosByDay, mergeGalleryPhotos } from "../../utils/gallery/galleryItems";
import { EMPTY_FILTER, isFilterEmpty, matchesFilter } from "../../utils/gallery/photoFilter";
import { useProject } from "../projects/useProjects";
import { useLocalPhotos } from "../uploads/useLocalPhotos";
import { usePagedItems } from "../usePagedItems";
import { useUserServices } from "../useSession";

/** The number of photos on the server that match `filter`. It is undefined until it is known. */
function useUploadedCount(projectId, filter, isEnabled) {
  const { http } = useUserServices();
  const project = useProject(projectId).data;
  const { data: filteredCount } = useQuery({
    ...SHORT_LIVED_QUERY_OPTIONS,
    queryKey: getProjectKey(projectId, "photoCount", filter),
    queryFn: () => countPhotos(http, projectId, filter),
    enabled: isEnabled && !isFilterEmpty(filter),
  });
  return isFilterEmpty(filter) ? project?.photoCount : filteredCount;
}

function filterPages(pages, filter) {
  const items = pages.flatMap((page) => page.items).filter((photo) => matchesFilter(photo, filter));
  return [{ ...pages[0], items, dayCounts: countPhotosByDay(items) }];
}

/**
 * The loaded photos of a project that match `filter`, newest first, including those that are only on this phone.
 * With `isOfflineResult`, the server could not be asked, and the filter was applied to the cached gallery.
 */
export function useGalleryPhotos(projectId, { filter = EMPTY_FILTER, pageSize, isEnabled = true } = {}) {
  const { http, queryClient } = useUserServices();
  const isProjectPending = Boolean(useProject(projectId).data?.isPending);
  const localPhotos = useLocalPhotos(projectId, filter);
  const query = useInfiniteQuery({
    ...getGalleryQueryOptions(http, projectId, filter, pageSize),
    enabled: isEnabled && !isProjectPending,
  });
  const { loadNextPage } = usePagedItems(query);
  const isOfflineResult = query.isPaused && !query.data;
  const cachedGallery = isOfflineResult && queryClient.getQueryData(getGalleryQueryOptions(http, projectId).queryKey);

  const { photos, dayCounts } = useMemo(() => {
    const pages = cachedGallery ? filterPages(cachedGallery.pages, filter) : query.data?.pages;
    return mergeGalleryPhotos(pages ?? [], localPhotos);
  }, [cachedGallery, filter, localPhotos, query.data]);

  const uploadedCount = useUploadedCount(projectId, filter, query.hasNextPage);

  function getTotalCount() {
    if (!query.hasNextPage) return photos.length;
    if (uploadedCount === undefined) return undefined;
    return uploadedCount + photos.filter((photo) => photo.state !== "uploaded").length;
  }

  return { query, photos, dayCounts, totalCount: getTotalCount(), isOfflineResult, loadNextPage };
}
