import {
  getFramePath,
  getMetadataPath,
  getProjectsDirectory,
  getTargetPath,
  getTemporaryPath,
} from "../../utils/storagePaths";
import { getCurrentPath, isOriginal, isPending, isStamped } from "../../utils/uploads/uploadRecords";

/**
 * Resolves to the user's upload records, oldest first, after reconciling the index with the files in both directions.
 * It never deletes an image that the server may lack.
 */
export async function reconcileUploads({ files, uploadStorage, userId }) {
  const filePaths = new Set(await files.listFiles(getProjectsDirectory(userId)));
  // An unreadable index is rebuilt like a missing one.
  const indexEntries = await uploadStorage.listIndexEntries().catch(() => []);
  const entriesByMetadataPath = new Map(indexEntries.map((entry) => [getMetadataPath(entry.localPath), entry]));
  const metadataPaths = [...filePaths].map(getTargetPath).filter((path) => path.endsWith(".json"));
  const hasImage = (record) => filePaths.has(getCurrentPath(record));
  const readMetadata = (path) => uploadStorage.readMetadata(path).catch(() => null);
  const repairs = [];
  const records = [];

  async function reconcileRecord(metadataPath) {
    const entry = entriesByMetadataPath.get(metadataPath);
    if (entry && isOriginal(entry) && hasImage(entry) && filePaths.has(metadataPath)) return entry;

    const metadata = await readMetadata(metadataPath);
    const record = metadata ?? (await readMetadata(getTemporaryPath(metadataPath))) ?? entry;
    if (!record) return null;
    if (hasImage(record)) {
      if (!entry || !metadata) repairs.push(() => uploadStorage.writeRecord(record));
      return record;
    }
    if (entry && isPending(record)) {
      return { ...record, state: "failed", errorCode: "file_unreadable", isErrorTransient: false };
    }
    // An interrupted capture or deletion, or an uploaded image whose copy is gone.
    repairs.push(() => uploadStorage.deleteRecord(record));
    return null;
  }

  for (const metadataPath of new Set([...entriesByMetadataPath.keys(), ...metadataPaths])) {
    const record = await reconcileRecord(metadataPath);
    if (record) records.push(record);
  }

  // A temporary metadata file can be a record's only one. The next write of that record replaces it.
  const keptPaths = new Set(records.map(({ localPath }) => getTemporaryPath(getMetadataPath(localPath))));
  const obsoletePaths = [
    ...[...filePaths].filter((path) => path !== getTargetPath(path) && !keptPaths.has(path)),
    ...records
      .filter((record) => isStamped(record) && hasImage(record))
      .map((record) => getFramePath(record.localPath))
      .filter((path) => filePaths.has(path)),
  ];
  // A full disk must not stop the launch. The next launch repeats a repair that fails.
  await Promise.allSettled(obsoletePaths.map((path) => files.deleteFile(path)));
  await Promise.allSettled(repairs.map((repair) => repair()));

  return records.sort((a, b) => a.sequenceNumber - b.sequenceNumber);
}
