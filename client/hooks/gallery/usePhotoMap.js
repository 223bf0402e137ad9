import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useGalleryPhotos } from "./useGalleryPhotos";
import { getPhotoMap } from "../../api/gallery";
import { getProjectKey } from "../../api/queryKeys";
import { sendTimedRequest, SHORT_LIVED_QUERY_OPTIONS } from "../../services/photos/galleryQueries";
import { isMissingFromResponse } from "../../utils/gallery/galleryItems";
import { buildMapPoints, extendBounds, SPOT_SIZE_DEG } from "../../utils/gallery/mapPoints";
import { useLocalPhotos } from "../uploads/useLocalPhotos";
import { useUserServices } from "../useSession";

const EMPTY_MAP = { cells: [], cellSizeDeg: SPOT_SIZE_DEG, unlocatedCount: 0 };

function useMapQuery(projectId, filter, isEnabled) {
  const { http } = useUserServices();
  return useQuery({
    ...SHORT_LIVED_QUERY_OPTIONS,
    queryKey: getProjectKey(projectId, "map", filter),
    queryFn: () => sendTimedRequest(() => getPhotoMap(http, projectId, filter)),
    placeholderData: keepPreviousData,
    enabled: isEnabled,
  });
}

const listMissingPhotos = (photos, photoMap) =>
  photos.filter((photo) => isMissingFromResponse(photo, photoMap.requestedAtMs));

/**
 * The map points of the photos that match `filter`. When a project has too many for one response, the overview groups
 * them into areas, and the part of the map given to `setVisibleBounds` is requested in more detail.
 * With `isOfflineResult`, the points are those of the cached gallery.
 */
export function usePhotoMap(project, filter) {
  const [visibleBounds, setVisibleBounds] = useState(null);
  const query = useMapQuery(project.id, filter, !project.isPending);
  const overview = query.data ?? EMPTY_MAP;
  const needsDetail = overview.cellSizeDeg > SPOT_SIZE_DEG && visibleBounds !== null;
  const detailQuery = useMapQuery(
    project.id,
    { ...filter, ...(needsDetail && extendBounds(visibleBounds)) },
    needsDetail,
  );
  const detail = (needsDetail && !detailQuery.isPaused && detailQuery.data) || overview;

  const isOfflineResult = query.isPaused && !query.data;
  const localPhotos = useLocalPhotos(project.id, filter);
  const cachedPhotos = useGalleryPhotos(project.id, { filter, isEnabled: isOfflineResult }).photos;
  const addedPhotos = useMemo(
    () => (isOfflineResult ? cachedPhotos : listMissingPhotos(localPhotos, overview)),
    [cachedPhotos, isOfflineResult, localPhotos, overview],
  );
  const overviewPoints = useMemo(() => buildMapPoints(overview, addedPhotos), [addedPhotos, overview]);
  const points = useMemo(
    () => (detail === overview ? overviewPoints : buildMapPoints(detail, listMissingPhotos(localPhotos, detail))),
    [detail, localPhotos, overview, overviewPoints],
  );
  const unlocatedCount = overview.unlocatedCount + addedPhotos.filter((photo) => photo.lat === null).length;

  return { query, points, overviewPoints, unlocatedCount, isOfflineResult, setVisibleBounds };
}
