// Actions on photos, each of which is either on the server or still pending on this phone. The server's share comes
// first, so that nothing changes when it refuses or cannot be reached.
import { onlineManager } from "@tanstack/react-query";

import * as photoBatches from "../../api/photoBatches";
import { applyTagChanges, MAX_TAG_COUNT } from "../../utils/photos/tags";
import { invalidatePhotos, removeCachedPhotos, replaceCachedPhotos } from "../cache/photoListCache";
import { invalidateProject } from "../cache/queryCache";

const listIds = (photos) => photos.map((photo) => photo.id);
const listProjectIds = (photos) => [...new Set(photos.map((photo) => photo.projectId))];

/** Asks the queue, because an upload can finish after `photos` were selected. */
function splitByUploadState({ uploadQueueStore }, photos) {
  const { pendingRecords } = uploadQueueStore.getState();
  return {
    uploadedPhotos: photos.filter(({ id }) => !pendingRecords.has(id)),
    pendingPhotos: photos.filter(({ id }) => pendingRecords.has(id)),
  };
}

/** Takes `photos` out of their projects: the uploaded ones with `sendRequest(ids)`, the others with `changeRecord(id)`. */
async function removePhotos(services, photos, { sendRequest, changeRecord }) {
  const { queryClient, uploadQueue } = services;
  const { uploadedPhotos, pendingPhotos } = splitByUploadState(services, photos);
  if (uploadedPhotos.length === 0) {
    await Promise.all(listIds(pendingPhotos).map(changeRecord));
    return;
  }
  await sendRequest(listIds(uploadedPhotos));
  // More uploads can have finished during the request.
  await removePhotos(services, pendingPhotos, { sendRequest, changeRecord });
  for (const { id } of uploadedPhotos) await uploadQueue.deleteUploadedCopies(id);
  removeCachedPhotos(queryClient, uploadedPhotos);
  for (const projectId of listProjectIds(uploadedPhotos)) invalidateProject(queryClient, projectId);
}

export function deletePhotos(services, photos) {
  return removePhotos(services, photos, {
    sendRequest: (photoIds) => photoBatches.deletePhotos(services.http, photoIds),
    changeRecord: (photoId) => services.uploadQueue.discardPhoto(photoId),
  });
}

export async function movePhotos(services, photos, projectId) {
  await removePhotos(
    services,
    photos.filter((photo) => photo.projectId !== projectId),
    {
      sendRequest: (photoIds) => photoBatches.movePhotos(services.http, photoIds, projectId),
      changeRecord: (photoId) => services.uploadQueue.movePhoto(photoId, projectId),
    },
  );
  invalidateProject(services.queryClient, projectId);
}

export async function restorePhotos({ http, queryClient }, photos) {
  for (const projectId of listProjectIds(photos)) {
    await photoBatches.restorePhotos(http, listIds(photos.filter((photo) => photo.projectId === projectId)), projectId);
    await invalidateProject(queryClient, projectId);
  }
  invalidatePhotos(queryClient, photos);
}

/** Works offline too, through the edit queue. */
export async function tagPhotos(services, photos, tagChanges) {
  const { http, queryClient, editQueue, editQueueStore } = services;
  const taggedPhotos = photos.map((photo) => ({ ...photo, tags: applyTagChanges(photo.tags, tagChanges) }));
  if (taggedPhotos.some(({ tags }) => tags.length > MAX_TAG_COUNT)) {
    throw Object.assign(new Error(`too many tags: limit=${MAX_TAG_COUNT}`), { code: "too_many_tags" });
  }

  // A photo's queued edit would overwrite a change that reached the server before it.
  const editedIds = new Set(editQueueStore.getState().edits.map((edit) => edit.subjectId));
  const { uploadedPhotos } = splitByUploadState(services, taggedPhotos);
  const batchPhotos = onlineManager.isOnline() ? uploadedPhotos.filter(({ id }) => !editedIds.has(id)) : [];
  await photoBatches.tagPhotos(http, listIds(batchPhotos), tagChanges);
  replaceCachedPhotos(queryClient, batchPhotos);
  for (const projectId of listProjectIds(batchPhotos)) invalidateProject(queryClient, projectId);

  const batchIds = new Set(listIds(batchPhotos));
  for (const { id, tags } of taggedPhotos) if (!batchIds.has(id)) await editQueue.submitPhotoEdit(id, { tags });
}
