import INPUT_LIMITS from "../config/inputLimits.json";

const MAX_BATCH_SIZE = INPUT_LIMITS.PhotoBatch.photoIds.maxItems;

async function sendInBatches(photoIds, sendBatch) {
  for (let start = 0; start < photoIds.length; start += MAX_BATCH_SIZE) {
    await sendBatch({ photoIds: photoIds.slice(start, start + MAX_BATCH_SIZE) });
  }
}

/** @param {{ addedTags: string[], removedTags: string[] }} tagChanges */
export const tagPhotos = (http, photoIds, tagChanges) =>
  sendInBatches(photoIds, (batch) => http.post("/photo-batches/tag", { ...batch, ...tagChanges }));

export const movePhotos = (http, photoIds, projectId) =>
  sendInBatches(photoIds, (batch) => http.post("/photo-batches/move", { ...batch, projectId }));

export const deletePhotos = (http, photoIds) =>
  sendInBatches(photoIds, (batch) => http.post("/photo-batches/delete", batch));

export const restorePhotos = (http, photoIds, projectId) =>
  sendInBatches(photoIds, (batch) => http.post(`/projects/${projectId}/deleted-photos/restore`, batch));
