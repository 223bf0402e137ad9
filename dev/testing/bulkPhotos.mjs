import { uploadPhoto } from "./apiData.mjs";

const TEMPLATE_FIELDS = {
  lat: 45.52306,
  lng: -122.67648,
  stampText: "2027-01-08 09:41 -08:00 · 45.52306, -122.67648 (±4 m) · 47° NE · 52 m · Alder Street Residence",
};

/**
 * Adds `photoCount` photos with captions, tags, positions and headings to `project`: one real upload, and generated rows
 * on the days before it that share its file. The members of the project are their uploaders.
 */
export async function createBulkPhotos(user, project, { photoCount, photosPerDay }) {
  const { id: templatePhotoId } = await uploadPhoto(user, project, TEMPLATE_FIELDS);
  await user.http.post("/dev/bulk-photos", { templatePhotoId, photoCount: photoCount - 1, photosPerDay });
  await user.http.post("/dev/vacuum");
}
