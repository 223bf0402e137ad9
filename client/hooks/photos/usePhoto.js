import { useMutation, useQuery } from "@tanstack/react-query";

import { getPhoto } from "../../api/photos";
import { getPhotoKey } from "../../api/queryKeys";
import { findCachedPhoto } from "../../services/cache/queryCache";
import { toLocalPhoto } from "../../utils/gallery/galleryItems";
import { applyPendingUpdates } from "../../utils/uploads/pendingEdits";
import { isStamped } from "../../utils/uploads/uploadRecords";
import { usePendingEdits } from "../uploads/usePendingEdits";
import { useUploadRecord } from "../uploads/useUploadRecords";
import { useCurrentUser } from "../useCurrentUser";
import { useUserServices } from "../useSession";

/** `photo` comes from the server, else from a cached list, else from the upload queue. It is undefined without any. */
export function usePhoto(photoId) {
  const { http, queryClient } = useUserServices();
  const user = useCurrentUser();
  const record = useUploadRecord(photoId);
  const edits = usePendingEdits();
  const query = useQuery({
    queryKey: getPhotoKey(photoId),
    queryFn: () => getPhoto(http, photoId),
    initialData: () => findCachedPhoto(queryClient, photoId),
    initialDataUpdatedAt: 0,
    enabled: !record || record.state === "uploaded",
  });

  if (query.error?.status === 404) return { query, photo: undefined };
  const photo = query.data ?? (record && isStamped(record) ? toLocalPhoto(record, user) : undefined);
  return { query, photo: photo && applyPendingUpdates(photo, edits) };
}

/** A mutation that takes a caption, tags or both. It works offline, and on a photo that is not uploaded yet. */
export function useUpdatePhoto(photoId) {
  const { editQueue } = useUserServices();
  return useMutation({ mutationFn: (changes) => editQueue.submitPhotoEdit(photoId, changes) });
}
