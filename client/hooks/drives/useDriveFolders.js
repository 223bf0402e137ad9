import { useInfiniteQuery } from "@tanstack/react-query";
import { useEffect, useMemo } from "react";

import { DRIVES_KEY_SEGMENT } from "./useDrives";
import { createDriveFolder, listDriveFolders } from "../../api/drives";
import { useUserServices } from "../useSession";

// Providers page over files too, so a page can have no folders. Loading continues until the list has this many.
const PRELOADED_FOLDER_COUNT = 500;
const CACHE_TIME_MS = 60_000;
// "Lot 2" precedes "Lot 10". In Hermes, localeCompare would create a collator for each comparison.
const NAME_COLLATOR = new Intl.Collator("en", { numeric: true });

export function useDriveFolders({ driveId, parentRef, siteSearch }) {
  const { http } = useUserServices();
  const query = useInfiniteQuery({
    queryKey: [DRIVES_KEY_SEGMENT, driveId, "folders", parentRef, siteSearch],
    queryFn: ({ pageParam: cursor }) => listDriveFolders(http, driveId, { parentRef, siteSearch, cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    staleTime: 0,
    gcTime: CACHE_TIME_MS,
    meta: { isPersisted: false },
  });
  const { data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  // Dropbox lists in no particular order.
  const folders = useMemo(
    () => data?.pages.flatMap((page) => page.items).sort((a, b) => NAME_COLLATOR.compare(a.name, b.name)) ?? [],
    [data],
  );
  const canLoadNextPage = hasNextPage && !isFetching && !isError;

  useEffect(() => {
    if (canLoadNextPage && folders.length < PRELOADED_FOLDER_COUNT) fetchNextPage();
  }, [canLoadNextPage, folders, fetchNextPage]);

  return {
    query,
    folders,
    loadNextPage: () => canLoadNextPage && fetchNextPage(),
    createFolder: (name) => createDriveFolder(http, driveId, { parentRef, name }),
  };
}
