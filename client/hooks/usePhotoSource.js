import { useMemo } from "react";
import { useStore } from "zustand";

import { useAdapters } from "./useAdapters";
import { useUserServices } from "./useSession";
import { useUploadRecord } from "./useUploadRecords";
import { getPhotoFileUrl } from "../api/photos";

/** The expo-image source of a version: its file on this phone if there is one, else the server's `rendition`. */
export function usePhotoSource({ photoId, versionId, rendition }) {
  const { files } = useAdapters();
  const { http, tokenManager } = useUserServices();
  const accessToken = useStore(tokenManager.store, (state) => state.accessToken);
  const localPath = useUploadRecord(versionId)?.localPath;

  return useMemo(() => {
    if (localPath) return { uri: files.getUri(localPath) };
    return {
      uri: getPhotoFileUrl(http, photoId, { versionId, rendition }),
      headers: { Authorization: `Bearer ${accessToken}` },
      cacheKey: `${versionId}/${rendition ?? "full"}`,
    };
  }, [accessToken, files, http, localPath, photoId, rendition, versionId]);
}
