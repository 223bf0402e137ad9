import { useInfiniteQuery, useQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useCurrentUser } from "./useCurrentUser";
import { useProject } from "./useProjects";
import { useUserServices } from "./useSession";
import { useUploadRecords } from "./useUploadRecords";
import { countPhotos } from "../api/gallery";
import { listPhotos } from "../api/photos";
import { getProjectKey } from "../api/queryKeys";
import { mergeGalleryPhotos, toLocalPhoto } from "../utils/galleryItems";
import { EMPTY_FILTER, isFilterEmpty, matchesFilter } from "../utils/photoFilter";

/** The number of photos on the server that match `filter`. It is 0 until it is known. */
function useUploadedCount(projectId, filter, isEnabled) {
  const { http } = useUserServices();
  const project = useProject(projectId).data;
  const { data: filteredCount } = useQuery({
    queryKey: getProjectKey(projectId, "photoCount", filter),
    queryFn: () => countPhotos(http, projectId, filter),
    enabled: isEnabled && !isFilterEmpty(filter),
  });
  return (isFilterEmpty(filter) ? project?.photoCount : filteredCount) ?? 0;
}

/** The loaded photos of a project that match `filter`, newest first, including those that are only on this phone. */
export function useGalleryPhotos(projectId, { filter = EMPTY_FILTER, isEnabled = true } = {}) {
  const { http } = useUserServices();
  const user = useCurrentUser();
  const records = useUploadRecords(projectId);
  const query = useInfiniteQuery({
    queryKey: getProjectKey(projectId, "photos", filter),
    async queryFn({ pageParam: cursor }) {
      const requestedAtMs = Date.now();
      return { ...(await listPhotos(http, projectId, { ...filter, cursor })), requestedAtMs };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
  });

  const { photos, dayCounts } = useMemo(() => {
    const localPhotos = records
      .map((record) => toLocalPhoto(record, user))
      .filter((photo) => matchesFilter(photo, filter));
    return mergeGalleryPhotos(query.data?.pages ?? [], localPhotos);
  }, [query.data, records, user, filter]);

  const uploadedCount = useUploadedCount(projectId, filter, query.hasNextPage);
  const pendingCount = photos.filter((photo) => photo.state !== "uploaded").length;
  const totalCount = query.hasNextPage ? uploadedCount + pendingCount : photos.length;

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return { query, photos, dayCounts, totalCount, loadNextPage };
}
