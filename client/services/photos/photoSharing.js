import { zipSync } from "fflate";

import { getPhotoFileUrl } from "../../api/photos";
import { getLocalDate } from "../../utils/dates";

// An archive is assembled in memory.
export const MAX_ARCHIVE_BYTES = 100_000_000;

/** "2027-01-08 09.41.07 9f2c41d7.jpg". The start of the id separates photos that were taken in one second. */
function getPhotoFileName({ id, capturedAt }) {
  return `${getLocalDate(capturedAt)} ${capturedAt.slice(11, 19).replaceAll(":", ".")} ${id.slice(0, 8)}.jpg`;
}

/** Resolves to the path of a temporary file with the current version. One that this phone has needs no connection. */
function createPhotoFile({ http, temporaryFiles, uploadQueueStore }, photo, signal) {
  const record = uploadQueueStore.getState().records[photo.currentVersionId];
  const fileName = getPhotoFileName(photo);
  if (record) return temporaryFiles.copy(record.localPath, fileName);
  return temporaryFiles.download({
    url: getPhotoFileUrl(http, photo.id, { versionId: photo.currentVersionId }),
    fileName,
    signal,
  });
}

async function createArchiveFile(services, { files, photos, signal, onProgress }) {
  const bytesByName = {};
  for (const [index, photo] of photos.entries()) {
    const path = await createPhotoFile(services, photo, signal);
    bytesByName[getPhotoFileName(photo)] = await files.readBytes(path);
    await files.deleteFile(path);
    onProgress((index + 1) / photos.length);
  }
  // JPEG data does not compress.
  return services.temporaryFiles.write(zipSync(bytesByName, { level: 0 }), `${photos.length} jobsite photos.zip`);
}

/** Opens the share sheet with one photo, or with a ZIP archive of several, because the sheet takes one file. */
export async function sharePhotos(services, { adapters: { files, sharing }, photos, signal, onProgress }) {
  const isArchive = photos.length > 1;
  const path = isArchive
    ? await createArchiveFile(services, { files, photos, signal, onProgress })
    : await createPhotoFile(services, photos[0], signal);
  if (!signal.aborted)
    await sharing.shareFile(files.getUri(path), { mimeType: isArchive ? "application/zip" : "image/jpeg" });
}
