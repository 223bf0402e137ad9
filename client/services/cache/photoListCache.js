// Changes that show at once in every cached photo list, before its pages are fetched again.
import { getPhotoKey, isPhotoListKey } from "../../api/queryKeys";
import { countPhotosByDay } from "../../utils/gallery/galleryItems";

const PHOTO_LIST_FILTER = { predicate: ({ queryKey }) => isPhotoListKey(queryKey) };

/** Replaces the data of `query` and leaves it stale. It keeps its update time, which ranks it in the offline cache. */
export function setStaleData(queryClient, { queryKey, state }, data) {
  queryClient.setQueryData(queryKey, data, { updatedAt: state.dataUpdatedAt });
  queryClient.invalidateQueries({ queryKey, exact: true, refetchType: "none" });
}

/** Applies `updatePages` to each list that has one of `photos`. */
function updateCachedLists(queryClient, photos, updatePages) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  const hasPhoto = (page) => page.items.some(({ id }) => photoIds.has(id));
  for (const query of queryClient.getQueryCache().findAll(PHOTO_LIST_FILTER)) {
    const { data } = query.state;
    if (data?.pages.some(hasPhoto)) setStaleData(queryClient, query, { ...data, pages: updatePages(data.pages) });
  }
}

export function replaceCachedPhotos(queryClient, photos) {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  const replacePhoto = (photo) => (photosById.has(photo?.id) ? { ...photo, ...photosById.get(photo.id) } : photo);
  for (const { id } of photos) queryClient.setQueryData(getPhotoKey(id), replacePhoto);
  updateCachedLists(queryClient, photos, (pages) =>
    pages.map((page) => ({ ...page, items: page.items.map(replacePhoto) })),
  );
}

export function invalidatePhotos(queryClient, photos) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.some((segment) => photoIds.has(segment)) });
}

export function removeCachedPhotos(queryClient, photos) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  updateCachedLists(queryClient, photos, (pages) => {
    const removedCounts = countPhotosByDay(pages.flatMap((page) => page.items).filter(({ id }) => photoIds.has(id)));
    const reduceCount = ([localDate, count]) => [localDate, count - (removedCounts[localDate] ?? 0)];
    return pages.map((page) => ({
      ...page,
      items: page.items.filter(({ id }) => !photoIds.has(id)),
      dayCounts: Object.fromEntries(Object.entries(page.dayCounts).map(reduceCount)),
    }));
  });
  invalidatePhotos(queryClient, photos);
}
