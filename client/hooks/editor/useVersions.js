import { useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { getPhotoKey } from "../../api/queryKeys";
import { listVersions, setCurrentVersion } from "../../api/versions";
import { invalidateProject, updateCachedPhoto } from "../../services/cache/queryCache";
import { applyVersion, mergeVersions } from "../../utils/photos/versions";
import { isPending } from "../../utils/uploads/uploadRecords";
import { useLocalVersion } from "../uploads/useLocalVersion";
import { useUploadRecord, useVersionRecords } from "../uploads/useUploadRecords";
import { useCurrentUser } from "../useCurrentUser";
import { useUserServices } from "../useSession";

/**
 * Like useLocalVersion, but a pending version stays the result after its upload, until `photo.currentVersionId`
 * changes. The upload queue notifies before the query cache does, which would show the replaced version for one render.
 */
function useStableLocalVersion(photo) {
  const localVersion = useLocalVersion(photo);
  const [lastPending, setLastPending] = useState(null);
  const lastPendingRecord = useUploadRecord(lastPending?.id);

  if (lastPending && lastPending.replacedVersionId !== photo.currentVersionId) {
    setLastPending(null);
  } else if (localVersion && isPending(localVersion) && localVersion.id !== lastPending?.id) {
    setLastPending({ id: localVersion.id, replacedVersionId: photo.currentVersionId });
  }
  return localVersion ?? lastPendingRecord;
}

/** The versions of `photo`, including pending ones. The current one can be missing while `query` has not loaded. */
export function useVersions(photo) {
  const { http } = useUserServices();
  const user = useCurrentUser();
  const originalRecord = useUploadRecord(photo.id);
  const versionRecords = useVersionRecords({ photoId: photo.id });
  const currentPhoto = applyVersion(photo, useStableLocalVersion(photo));
  const query = useQuery({
    queryKey: getPhotoKey(photo.id, "versions"),
    queryFn: () => listVersions(http, photo.id),
    enabled: photo.state === "uploaded",
    staleTime: 0,
  });

  const versions = mergeVersions({ photo, serverVersions: query.data, originalRecord, versionRecords, user });
  return { query, versions, currentPhoto };
}

/** Adds the version that Photo Detail shows. A choice lasts until the photo or its current version changes. */
export function useVersionView(photo) {
  const { query, versions, currentPhoto } = useVersions(photo);
  const { currentVersionId } = currentPhoto;
  const [choice, setChoice] = useState(null);
  if (choice && choice.currentVersionId !== currentVersionId) setChoice(null);

  const viewedVersion = versions.find(({ id }) => id === (choice?.versionId ?? currentVersionId));
  return {
    query,
    versions,
    currentPhoto,
    viewedVersion,
    viewedPhoto: applyVersion(currentPhoto, viewedVersion),
    viewVersion: (versionId) => setChoice({ versionId, currentVersionId }),
  };
}

export function useSetCurrentVersion(photoId) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: (versionId) => setCurrentVersion(http, photoId, versionId),
    onSuccess(photo) {
      updateCachedPhoto(queryClient, photo);
      invalidateProject(queryClient, photo.projectId);
    },
  });
}
