import { buildGalleryItems, mergeGalleryPhotos } from "../../utils/gallery/galleryItems";

const createPhoto = (id, capturedAt, fields) => ({
  id,
  capturedAt,
  localDate: capturedAt.slice(0, 10),
  state: "queued",
  ...fields,
});

test("photos across a daylight saving change are ordered by instant within one day", () => {
  const localPhotos = [
    createPhoto("first", "2026-11-01T01:50:00-04:00"),
    createPhoto("second", "2026-11-01T01:10:00-05:00"),
  ];

  const items = buildGalleryItems({ ...mergeGalleryPhotos([], localPhotos), columnCount: 3 });

  expect(items).toMatchObject([
    { localDate: "2026-11-01", photoCount: 2 },
    { photos: [{ id: "second" }, { id: "first" }] },
  ]);
});

test("a photo that is both on the phone and in a page appears once", () => {
  const photo = createPhoto("a", "2026-11-23T16:09:00-08:00");

  const gallery = mergeGalleryPhotos([{ items: [photo], dayCounts: { "2026-11-23": 1 } }], [photo]);

  expect(gallery).toEqual({ photos: [photo], dayCounts: { "2026-11-23": 1 } });
});

test("a photo that was uploaded after the page was requested stays visible", () => {
  const photo = createPhoto("a", "2026-11-23T16:09:00-08:00", { state: "uploaded", uploadedAtMs: 2000 });

  const { photos } = mergeGalleryPhotos([{ items: [], dayCounts: {}, requestedAtMs: 1000 }], [photo]);

  expect(photos).toEqual([photo]);
});
