import INPUT_LIMITS from "../config/inputLimits.json";

const MAX_BATCH_SIZE = INPUT_LIMITS.PhotoBatch.photoIds.maxItems;

async function postInBatches(http, url, photoIds, fields) {
  for (let start = 0; start < photoIds.length; start += MAX_BATCH_SIZE) {
    await http.post(url, { ...fields, photoIds: photoIds.slice(start, start + MAX_BATCH_SIZE) });
  }
}

/** @param {{ addedTags: string[], removedTags: string[] }} tagChanges */
export const tagPhotos = (http, photoIds, tagChanges) =>
  postInBatches(http, "/photo-batches/tag", photoIds, tagChanges);

export const movePhotos = (http, photoIds, projectId) =>
  postInBatches(http, "/photo-batches/move", photoIds, { projectId });

export const deletePhotos = (http, photoIds) => postInBatches(http, "/photo-batches/delete", photoIds);

export const restorePhotos = (http, photoIds, projectId) =>
  postInBatches(http, `/projects/${projectId}/deleted-photos/restore`, photoIds);
