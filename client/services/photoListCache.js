// Changes that show at once in every cached photo list, before its pages are fetched again.
import { getPhotoKey, isPhotoListKey } from "../api/queryKeys";
import { countPhotosByDay } from "../utils/galleryItems";

const PHOTO_LIST_FILTER = { predicate: ({ queryKey }) => isPhotoListKey(queryKey) };

const updateCachedLists = (queryClient, updatePages) =>
  queryClient.setQueriesData(PHOTO_LIST_FILTER, (data) => data && { ...data, pages: updatePages(data.pages) }, {
    updatedAt: 0,
  });

export function replaceCachedPhotos(queryClient, photos) {
  const photosById = new Map(photos.map((photo) => [photo.id, photo]));
  // A list can have fields of its own, such as the project name in search results.
  const replacePhoto = (photo) => (photosById.has(photo?.id) ? { ...photo, ...photosById.get(photo.id) } : photo);
  for (const { id } of photos) queryClient.setQueryData(getPhotoKey(id), replacePhoto);
  updateCachedLists(queryClient, (pages) => pages.map((page) => ({ ...page, items: page.items.map(replacePhoto) })));
}

export function invalidatePhotos(queryClient, photos) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  queryClient.invalidateQueries({ predicate: ({ queryKey }) => queryKey.some((segment) => photoIds.has(segment)) });
}

export function removeCachedPhotos(queryClient, photos) {
  const photoIds = new Set(photos.map((photo) => photo.id));
  updateCachedLists(queryClient, (pages) => {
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
