import { useRouter } from "expo-router";
import { useEffect, useId } from "react";

import { deletePhotoSequence, savePhotoSequence } from "../../store/photoSequenceStore";

/**
 * Returns a function that opens a photo in Photo Detail, where a swipe then moves through `sequence`.
 * @param {import("../../store/photoSequenceStore").PhotoSequence} sequence
 */
export function useOpenPhoto({ photos, totalCount, isTotalCapped, loadNextPage }) {
  const router = useRouter();
  const sequenceId = useId();

  useEffect(() => {
    savePhotoSequence(sequenceId, { photos, totalCount, isTotalCapped, loadNextPage });
  }, [sequenceId, photos, totalCount, isTotalCapped, loadNextPage]);
  useEffect(() => () => deletePhotoSequence(sequenceId), [sequenceId]);

  return (photo) => router.navigate({ pathname: "/photos/[photoId]", params: { photoId: photo.id, sequenceId } });
}
