import { useLocalSearchParams } from "expo-router";
import { useEffect, useEffectEvent } from "react";
import { useStore } from "zustand";

import { photoSequenceStore } from "../../store/photoSequenceStore";
import { useGalleryPhotos } from "../gallery/useGalleryPhotos";

const PREFETCH_DISTANCE = 10;

/**
 * The photos that a swipe from `photo` reaches: the list that opened it, else its project's gallery, or only itself
 * when no loaded page has it.
 */
export function usePhotoSequence(photo) {
  const { sequenceId } = useLocalSearchParams();
  const listSequence = useStore(photoSequenceStore, (sequences) => sequences[sequenceId]);
  const gallery = useGalleryPhotos(photo.projectId, { isEnabled: !listSequence });
  const { photos, totalCount = 0, isTotalCapped, loadNextPage } = listSequence ?? gallery;
  const index = photos.findIndex(({ id }) => id === photo.id);
  const isInGallery = index !== -1;
  const isNearEnd = isInGallery && photos.length - index <= PREFETCH_DISTANCE;
  const handleNearEnd = useEffectEvent(() => loadNextPage?.());

  useEffect(() => {
    if (isNearEnd) handleNearEnd();
  }, [isNearEnd, index]);

  if (!isInGallery) return { photos: [photo], index: 0, totalCount: 1, isInGallery };
  return { photos, index, totalCount: Math.max(photos.length, totalCount), isTotalCapped, isInGallery };
}
