import { useEffect, useMemo, useState } from "react";

import { useGalleryPhotos } from "./useGalleryPhotos";

const MAX_PAGE_SIZE = 200;

/**
 * Every photo of a day in capture order, including those that are only on this phone. The server sends the newest
 * first, so `isLoading` stays true until the last page has arrived, has failed or waits for a connection.
 */
export function useDayPhotos(projectId, localDate) {
  const filter = useMemo(() => ({ startDate: localDate, endDate: localDate }), [localDate]);
  const { query, photos: newestFirstPhotos } = useGalleryPhotos(projectId, { filter, pageSize: MAX_PAGE_SIZE });
  const photos = useMemo(() => [...newestFirstPhotos].reverse(), [newestFirstPhotos]);
  const { data, hasNextPage, fetchStatus, isPending, isError, isPaused, fetchNextPage } = query;

  useEffect(() => {
    if (hasNextPage && fetchStatus === "idle" && !isError) fetchNextPage();
  }, [data, hasNextPage, fetchStatus, isError, fetchNextPage]);

  // A refetch that adds a page must not replace the list with its loading state.
  const [isLoading, setIsLoading] = useState(true);
  if (isLoading && (isError || isPaused || !(isPending || hasNextPage))) setIsLoading(false);

  return { query, photos, isLoading };
}
