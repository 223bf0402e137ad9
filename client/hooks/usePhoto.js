import { useMutation, useQuery } from "@tanstack/react-query";

import { useCurrentUser } from "./useCurrentUser";
import { useUserServices } from "./useSession";
import { useUploadRecord } from "./useUploadRecords";
import { getPhoto, updatePhoto } from "../api/photos";
import { getPhotoKey } from "../api/queryKeys";
import { findCachedPhoto, updateCachedPhoto } from "../services/queryCache";
import { toLocalPhoto } from "../utils/galleryItems";

/** `photo` comes from the server, else from a cached list, else from the upload queue. It is undefined without any. */
export function usePhoto(photoId) {
  const { http, queryClient } = useUserServices();
  const user = useCurrentUser();
  const record = useUploadRecord(photoId);
  const query = useQuery({
    queryKey: getPhotoKey(photoId),
    queryFn: () => getPhoto(http, photoId),
    initialData: () => findCachedPhoto(queryClient, photoId),
    initialDataUpdatedAt: 0,
    enabled: !record || record.state === "uploaded",
  });

  if (query.error?.status === 404) return { query, photo: undefined };
  return { query, photo: query.data ?? (record && toLocalPhoto(record, user)) };
}

export function useUpdatePhoto(photoId) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (changes) => updatePhoto(http, photoId, changes),
    onSuccess: (photo) => updateCachedPhoto(queryClient, photo),
  });
}
