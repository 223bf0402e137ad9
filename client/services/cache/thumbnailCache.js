import { onlineManager } from "@tanstack/react-query";

import { getPhotoFileUrl } from "../../api/photos";
import { createSerialRunner } from "../../utils/scheduling";

// About 20 MB.
const MAX_THUMBNAIL_COUNT = 480;

/**
 * Keeps thumbnails in `directory` for use offline. The image component's own cache holds only those that were
 * scrolled into view, and the system may empty it.
 */
export function createThumbnailCache({ files, http, directory, downloadFile }) {
  const runSerially = createSerialRunner();
  const getPath = (versionId) => `${directory}/${versionId}.jpg`;
  let storedPaths = new Set();
  let abortController = null;

  async function replaceThumbnails(photos, signal) {
    const pathEntries = photos.map((photo) => [getPath(photo.currentVersionId), photo]);
    const photosByPath = new Map([...new Map(pathEntries)].slice(0, MAX_THUMBNAIL_COUNT));

    for (const path of [...storedPaths].filter((storedPath) => !photosByPath.has(storedPath))) {
      storedPaths.delete(path);
      await files.deleteFile(path);
    }
    for (const [path, { id, currentVersionId }] of photosByPath) {
      if (signal.aborted || !onlineManager.isOnline()) return;
      if (storedPaths.has(path)) continue;
      const url = getPhotoFileUrl(http, id, { versionId: currentVersionId, rendition: "thumbnail" });
      try {
        await downloadFile({ url, path, signal });
        storedPaths.add(path);
      } catch (error) {
        // The next call downloads the rest.
        if (error.isTransient) return;
      }
    }
  }

  const cancelDownloads = () => abortController?.abort();

  return {
    cancelDownloads,

    async loadPaths() {
      storedPaths = new Set(await files.listFiles(directory));
    },

    findPath: (versionId) => (storedPaths.has(getPath(versionId)) ? getPath(versionId) : null),

    /** Downloads the thumbnails of `photos`, most important first, and deletes all others. */
    keepThumbnails(photos) {
      cancelDownloads();
      abortController = new AbortController();
      const { signal } = abortController;
      return runSerially(() => replaceThumbnails(photos, signal));
    },
  };
}
