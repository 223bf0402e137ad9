import { getLocalDate } from "./dates";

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

/**
 * Combines the server's pages with the photos on this phone that those pages cannot include yet: the ones that are
 * not uploaded, and the ones that were uploaded after the first page was requested.
 */
export function mergeGalleryPhotos(pages, localPhotos) {
  const serverPhotos = pages.flatMap((page) => page.items);
  const serverPhotoIds = new Set(serverPhotos.map((photo) => photo.id));
  const requestedAtMs = pages[0]?.requestedAtMs ?? 0;
  const addedPhotos = localPhotos.filter(
    (photo) => !serverPhotoIds.has(photo.id) && (photo.state !== "uploaded" || photo.uploadedAtMs >= requestedAtMs),
  );

  const dayCounts = Object.assign({}, ...pages.map((page) => page.dayCounts));
  for (const { localDate } of addedPhotos) dayCounts[localDate] = (dayCounts[localDate] ?? 0) + 1;

  return { photos: [...addedPhotos, ...serverPhotos].sort(compareNewestFirst), dayCounts };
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
