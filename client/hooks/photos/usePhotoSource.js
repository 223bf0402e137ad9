import { useMemo } from "react";
import { useStore } from "zustand";

import { getPhotoFileUrl } from "../../api/photos";
import { getCurrentPath } from "../../utils/uploads/uploadRecords";
import { useUploadRecord } from "../uploads/useUploadRecords";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

/** The expo-image source of a version: its file on this phone, else `fileUrl`, else the server's `rendition`. */
export function usePhotoSource({ photoId, versionId, rendition, fileUrl }) {
  const { files } = useAdapters();
  const { http, offlineCache, tokenManager } = useUserServices();
  const accessToken = useStore(tokenManager.store, (state) => state.accessToken);
  const record = useUploadRecord(versionId);
  const thumbnailPath = rendition === "thumbnail" ? offlineCache.findThumbnailPath(versionId) : null;
  const localPath = record ? getCurrentPath(record) : thumbnailPath;

  return useMemo(() => {
    if (localPath) return { uri: files.getUri(localPath) };
    return {
      uri: fileUrl ?? getPhotoFileUrl(http, photoId, { versionId, rendition }),
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: `${versionId}/${rendition ?? "full"}`,
    };
  }, [accessToken, files, fileUrl, http, localPath, photoId, rendition, versionId]);
}
