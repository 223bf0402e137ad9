import { useStore } from "zustand";

import { isOriginal, isPending } from "../../utils/uploads/uploadRecords";
import { useUserServices } from "../useSession";

// Every cell of a grid calls the hook, so the records are indexed once for each state of the store.
const indexesByState = new WeakMap();

function getLatestVersionsByPhotoId(state) {
  if (!indexesByState.has(state)) {
    const versionRecords = Object.values(state.records).filter((record) => !isOriginal(record));
    indexesByState.set(state, new Map(versionRecords.map((record) => [record.photoId, record])));
  }
  return indexesByState.get(state);
}

/** The upload record of the version that was last saved on this phone, unless `photo` already accounts for it. */
export function selectLocalVersion(state, photo) {
  const record = getLatestVersionsByPhotoId(state).get(photo.id);
  const isPhotoFromServer = !photo.localPath;
  return record && (isPending(record) || !isPhotoFromServer) ? record : undefined;
}

export const useLocalVersion = (photo) =>
  useStore(useUserServices().uploadQueueStore, (state) => selectLocalVersion(state, photo));

/** The upload state of `photo`, which is "uploaded" only when its latest version is too. */
export function useUploadState(photo) {
  const localVersion = useLocalVersion(photo);
  return (isPending(photo) ? photo : (localVersion ?? photo)).state;
}
