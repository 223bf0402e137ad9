import { findCachedPhoto, updateCachedPhoto } from "./queryCache";
import { getPhotoKey } from "../../api/queryKeys";
import { applyVersion } from "../../utils/photos/versions";

/** Makes an uploaded version current in the cache, as it now is on the server, so that no screen waits for a refetch. */
export function cacheUploadedVersion(queryClient, record) {
  const photo = queryClient.getQueryData(getPhotoKey(record.photoId)) ?? findCachedPhoto(queryClient, record.photoId);
  if (photo) updateCachedPhoto(queryClient, applyVersion(photo, record));
}
