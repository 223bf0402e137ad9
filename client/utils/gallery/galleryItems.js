import { getLocalDate } from "../dates";

export const compareNewestFirst = (a, b) => Date.parse(b.capturedAt) - Date.parse(a.capturedAt);

/** Gives an upload record the fields of a PhotoResponse that screens read. */
export function toLocalPhoto(record, user) {
  return {
    ...record,
    uploaderId: user.id,
    uploaderName: user.displayName,
    localDate: getLocalDate(record.capturedAt),
    currentVersionId: record.id,
    canEdit: true,
  };
}

/** Whether the response to a request that was sent at `requestedAtMs` can lack this phone's `photo`. */
export const isMissingFromResponse = (photo, requestedAtMs = 0) =>
  photo.state !== "uploaded" || photo.uploadedAtMs >= requestedAtMs;

/** Counts `photos` by day, on top of `initialCounts`. */
export function countPhotosByDay(photos, ...initialCounts) {
  const dayCounts = Object.assign({}, ...initialCounts);
  for (const { localDate } of photos) dayCounts[localDate] = (dayCounts[localDate] ?? 0) + 1;
  return dayCounts;
}

/** Combines the server's pages with the photos on this phone that those pages cannot include yet. */
export function mergeGalleryPhotos(pages, localPhotos) {
  const serverPhotos = pages.flatMap((page) => page.items);
  const serverPhotoIds = new Set(serverPhotos.map((photo) => photo.id));
  const addedPhotos = localPhotos.filter(
    (photo) => !serverPhotoIds.has(photo.id) && isMissingFromResponse(photo, pages[0]?.requestedAtMs),
  );
  return {
    photos: addedPhotos.length > 0 ? [...addedPhotos, ...serverPhotos].sort(compareNewestFirst) : serverPhotos,
    dayCounts: countPhotosByDay(addedPhotos, ...pages.map((page) => page.dayCounts)),
  };
}

/** Flattens photos to list items, newest day first: a header for each day, then rows of `columnCount` photos. */
export function buildGalleryItems({ photos, dayCounts, columnCount }) {
  const photosByDate = {};
  for (const photo of photos) (photosByDate[photo.localDate] ??= []).push(photo);

  const items = [];
  for (const localDate of Object.keys(photosByDate).sort().reverse()) {
    const dayPhotos = photosByDate[localDate];
    items.push({ type: "header", key: localDate, localDate, photoCount: dayCounts[localDate], photos: dayPhotos });
    for (let index = 0; index < dayPhotos.length; index += columnCount) {
      items.push({ type: "row", key: `${localDate}/${index}`, photos: dayPhotos.slice(index, index + columnCount) });
    }
  }
  return items;
}
