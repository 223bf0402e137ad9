import { onlineManager } from "@tanstack/react-query";
import { useMemo, useState } from "react";

import { useToast } from "../useToast";

// A localDate argument that matches every photo.
const ALL_DATES = "all";
// Selecting a whole list loads all of its pages.
const MAX_SELECT_ALL_COUNT = 1000;

const getDayPhotos = (photos, localDate) =>
  photos.filter((photo) => localDate === ALL_DATES || photo.localDate === localDate);
const getLoadedPhotos = (query) => query?.data?.pages.flatMap((page) => page.items) ?? [];

function hasUnloadedPhotos(query, localDate) {
  if (!query?.hasNextPage) return false;
  if (localDate === ALL_DATES) return true;
  const dayCount = Math.max(...query.data.pages.map((page) => page.dayCounts[localDate] ?? 0));
  return getDayPhotos(getLoadedPhotos(query), localDate).length < dayCount;
}

/**
 * The selection among `photos`. A photo that leaves the list leaves the selection. `query` is the infinite query of the
 * list, whose pages have `items` and `dayCounts`: selecting a day loads the rest of that day. `totalCount` is the
 * number of photos in all pages, when it is known.
 */
export function usePhotoSelection({ photos, query, totalCount = Infinity, isAlwaysActive = false }) {
  const showToast = useToast();
  // Null outside selection mode.
  const [selectedIds, setSelectedIds] = useState(null);
  const [loadingDate, setLoadingDate] = useState(null);
  const selectedPhotos = useMemo(() => photos.filter(({ id }) => selectedIds?.has(id)), [photos, selectedIds]);
  const isAllSelected = selectedPhotos.length === photos.length && !query?.hasNextPage;

  const isSelected = (photo) => Boolean(selectedIds?.has(photo.id));
  const isDaySelected = (localDate) => getDayPhotos(photos, localDate).every(isSelected);
  const addIds = (ids, addedPhotos) => new Set([...(ids ?? []), ...addedPhotos.map(({ id }) => id)]);

  function deselectPhotos(removedPhotos) {
    const removedIds = addIds(null, removedPhotos);
    setSelectedIds((ids) => new Set([...ids].filter((id) => !removedIds.has(id))));
  }

  async function selectDay(localDate) {
    setSelectedIds((ids) => addIds(ids, getDayPhotos(photos, localDate)));
    if (!hasUnloadedPhotos(query, localDate)) return;

    setLoadingDate(localDate);
    let result = query;
    while (onlineManager.isOnline() && hasUnloadedPhotos(result, localDate)) {
      result = await query.fetchNextPage({ cancelRefetch: false });
      if (result.isError) break;
    }
    setLoadingDate(null);
    // The user can leave selection mode while the pages load.
    setSelectedIds((ids) => ids && addIds(ids, getDayPhotos(getLoadedPhotos(result), localDate)));
    if (hasUnloadedPhotos(result, localDate)) {
      showToast({ message: "Some photos couldn’t be loaded, so they aren’t selected.", isError: true });
    }
  }

  return {
    isActive: isAlwaysActive || selectedIds !== null,
    photos: selectedPhotos,
    isAllSelected,
    canSelectAll: !isAllSelected && (!query?.hasNextPage || totalCount <= MAX_SELECT_ALL_COUNT),
    isSelectingAll: loadingDate === ALL_DATES,
    loadingDate,
    isSelected,
    isDaySelected,
    togglePhoto: (photo) =>
      isSelected(photo) ? deselectPhotos([photo]) : setSelectedIds((ids) => addIds(ids, [photo])),
    toggleDay: (localDate) =>
      isDaySelected(localDate) ? deselectPhotos(getDayPhotos(photos, localDate)) : selectDay(localDate),
    selectAll: () => selectDay(ALL_DATES),
    clear: () => setSelectedIds(null),
  };
}
