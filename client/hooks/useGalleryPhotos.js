import { useInfiniteQuery } from "@tanstack/react-query";
import { useMemo } from "react";

import { useCurrentUser } from "./useCurrentUser";
import { useUserServices } from "./useSession";
import { useUploadRecords } from "./useUploadRecords";
import { listPhotos } from "../api/photos";
import { getProjectKey } from "../api/queryKeys";
import { mergeGalleryPhotos, toLocalPhoto } from "../utils/galleryItems";

/** The loaded photos of a project, newest first, including those that are only on this phone. */
export function useGalleryPhotos(projectId) {
  const { http } = useUserServices();
  const user = useCurrentUser();
  const records = useUploadRecords(projectId);
  const query = useInfiniteQuery({
    queryKey: getProjectKey(projectId, "photos"),
    async queryFn({ pageParam: cursor }) {
      const requestedAtMs = Date.now();
      return { ...(await listPhotos(http, projectId, { cursor })), requestedAtMs };
    },
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });

  const { photos, dayCounts } = useMemo(() => {
    const localPhotos = records.map((record) => toLocalPhoto(record, user));
    return mergeGalleryPhotos(query.data?.pages ?? [], localPhotos);
  }, [query.data, records, user]);

  function loadNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return { query, photos, dayCounts, loadNextPage };
}
