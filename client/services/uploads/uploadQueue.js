import { reconcileUploads } from "./uploadReconciliation";
import { createUploadStorage } from "./uploadStorage";
import { formatCapturedAt } from "../../utils/dates";
import { createSerialRunner } from "../../utils/scheduling";
import { getImagePath } from "../../utils/storagePaths";
import { getCurrentPath, getRetryChanges, isPending, LOCAL_RETENTION_MS } from "../../utils/uploads/uploadRecords";

/** Adds, changes and deletes upload records. A change reaches `uploadQueueStore` only after it is stored. */
export function createUploadQueue({ adapters, userId, uploadQueueStore, editQueueStore }) {
  const { crypto, files } = adapters;
  const { records, pendingRecords, putRecords, removeRecord } = uploadQueueStore.getState();
  const uploadStorage = createUploadStorage({ adapters, userId });
  const runSerially = createSerialRunner();
  let lastSequenceNumber = 0;

  const listPhotoRecords = (photoId) => Object.values(records).filter((record) => record.photoId === photoId);

  async function addRecord(fields, writeImage) {
    const record = {
      ...fields,
      ...getRetryChanges(fields),
      sequenceNumber: ++lastSequenceNumber,
      localPath: getImagePath(userId, fields),
      uploadedAtMs: null,
    };
    await uploadStorage.createRecord(record, () => writeImage(getCurrentPath(record)));
    putRecords([record]);
    return record;
  }

  /** Applies `getChanges(record)`, while no other change runs. Does nothing when the record has been deleted. */
  function updateRecord(id, getChanges) {
    return runSerially(async () => {
      if (!records[id]) return;
      const changes = await getChanges(records[id]);
      await uploadStorage.writeRecord({ ...records[id], ...changes });
      putRecords([{ ...records[id], ...changes }]);
    });
  }

  async function deleteRecords(deletedRecords) {
    for (const record of deletedRecords) {
      await runSerially(async () => {
        await uploadStorage.deleteRecord(record);
        removeRecord(record.id);
      });
    }
  }

  const deleteUploadedRecords = (isIncluded) =>
    deleteRecords(Object.values(records).filter((record) => !isPending(record) && isIncluded(record)));

  return {
    updateRecord,

    async loadRecords() {
      const storedRecords = await reconcileUploads({ files, uploadStorage, userId });
      lastSequenceNumber = storedRecords.at(-1)?.sequenceNumber ?? 0;
      putRecords(storedRecords);
    },

    /** Moves the camera's file at `frameUri` into private storage. Once this resolves, the photo cannot be lost. */
    enqueueFrame(photoFields, frameUri) {
      const id = crypto.generateUuid();
      const imageFields = { sha256: null, sizeBytes: null, width: null, height: null };
      return addRecord(
        { ...photoFields, ...imageFields, id, photoId: id, kind: "original", createdAt: photoFields.capturedAt },
        (path) => files.importFile(frameUri, path),
      );
    },

    async enqueueVersion(versionFields, bytes) {
      const imageFields = { sha256: await crypto.computeSha256(bytes), sizeBytes: bytes.length };
      return addRecord({ createdAt: formatCapturedAt(new Date()), ...versionFields, ...imageFields }, (path) =>
        files.writeFile(path, bytes),
      );
    },

    /** Queues a pending photo and its versions again under a new photo id. */
    async replacePhotoId(photoId) {
      const original = records[photoId];
      const versions = listPhotoRecords(photoId).filter((record) => record !== original);
      const id = crypto.generateUuid();
      const bytes = await files.readBytes(original.localPath);
      await addRecord({ ...original, id, photoId: id, isMoved: false }, (path) => files.writeFile(path, bytes));
      for (const version of versions) await updateRecord(version.id, () => ({ photoId: id }));
      await deleteRecords([original]);
    },

    /** Sends a pending photo and its versions to another project. Its stamp does not change. */
    async movePhoto(photoId, projectId) {
      for (const { id } of listPhotoRecords(photoId)) {
        await updateRecord(id, (record) => ({ ...getRetryChanges(record), projectId, isMoved: true }));
      }
    },

    /** Deletes a pending photo and its versions. */
    async discardPhoto(photoId) {
      const { edits, addEdit, deleteEdit } = editQueueStore.getState();
      for (const edit of edits.filter(({ subjectId }) => subjectId === photoId)) await deleteEdit(edit.id);
      // The server may have the photo from a request that is under way, or whose response was lost.
      await addEdit({ type: "deletePhoto", subjectId: photoId });
      await deleteRecords(listPhotoRecords(photoId).reverse());
    },

    discardVersion: (versionId) => deleteRecords([records[versionId]]),

    deleteUploadedCopies: (photoId) => deleteUploadedRecords((record) => record.photoId === photoId),
    deleteUploadedProjectCopies: (projectId) => deleteUploadedRecords((record) => record.projectId === projectId),
    deleteAllUploadedCopies: () => deleteUploadedRecords(() => true),
    deletePendingRecords: () => deleteRecords([...pendingRecords.values()]),

    /** An original stays while it has pending versions, which are edited from it. */
    deleteExpiredCopies() {
      const pendingPhotoIds = new Set([...pendingRecords.values()].map((record) => record.photoId));
      const isExpired = ({ photoId, uploadedAtMs }) =>
        !pendingPhotoIds.has(photoId) && Date.now() - uploadedAtMs >= LOCAL_RETENTION_MS;
      return deleteUploadedRecords(isExpired);
    },
  };
}
