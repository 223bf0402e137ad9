import { getFramePath, getMetadataPath, getUserDirectory } from "../../utils/storagePaths";

/**
 * Stores each upload record twice: in a metadata file beside its image, and under a key of its own in key-value
 * storage. The keys are an index that makes launch fast; the files alone are enough to rebuild it.
 *
 * The order of the writes lets the app be terminated between any two. A metadata file is created before its image and
 * deleted after it, so an image always has one.
 */
export function createUploadStorage({ adapters: { files, keyValueStorage }, userId }) {
  const keyPrefix = `${getUserDirectory(userId)}/uploads/`;
  const writeMetadata = (record) => files.writeFile(getMetadataPath(record.localPath), JSON.stringify(record));

  async function writeIndexEntry({ markupJson, ...entry }) {
    try {
      await keyValueStorage.setValue(keyPrefix + entry.id, entry);
    } catch {
      // Android's store is full at 6 MB. Without an entry, the next launch reads the metadata file.
      await keyValueStorage.deleteValue(keyPrefix + entry.id);
    }
  }

  return {
    /** An entry lacks `markupJson`, which can be large. */
    listIndexEntries: () => keyValueStorage.listValues(keyPrefix),
    readMetadata: async (metadataPath) => JSON.parse(await files.readText(metadataPath)),

    async createRecord(record, writeImage) {
      await writeMetadata(record);
      await writeImage();
      await writeIndexEntry(record);
    },

    async writeRecord(record) {
      await writeMetadata(record);
      await writeIndexEntry(record);
    },

    async deleteRecord({ id, localPath }) {
      await keyValueStorage.deleteValue(keyPrefix + id);
      for (const path of [getFramePath(localPath), localPath, getMetadataPath(localPath)]) await files.deleteFile(path);
    },
  };
}
