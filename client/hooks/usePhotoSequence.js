import { useEffect, useEffectEvent } from "react";

import { useGalleryPhotos } from "./useGalleryPhotos";
import { useProject } from "./useProjects";
import { usePendingUploadCount } from "./useUploadRecords";

const PREFETCH_DISTANCE = 10;

/** The photos that a swipe from `photo` reaches: its gallery, or only itself when no loaded page has it. */
export function usePhotoSequence(photo) {
  const { photos, loadNextPage } = useGalleryPhotos(photo.projectId);
  const uploadedCount = useProject(photo.projectId).data?.photoCount ?? 0;
  const pendingCount = usePendingUploadCount(photo.projectId);
  const index = photos.findIndex(({ id }) => id === photo.id);
  const isInGallery = index !== -1;
  const isNearEnd = isInGallery && photos.length - index <= PREFETCH_DISTANCE;
  const handleNearEnd = useEffectEvent(loadNextPage);

  useEffect(() => {
    if (isNearEnd) handleNearEnd();
  }, [isNearEnd, index]);

  if (!isInGallery) return { photos: [photo], index: 0, totalCount: 1, isInGallery };
  return { photos, index, totalCount: Math.max(photos.length, uploadedCount + pendingCount), isInGallery };
}
