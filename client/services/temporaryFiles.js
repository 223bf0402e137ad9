import { sanitizeFileName } from "../utils/fileNames";
import { getUserDirectory } from "../utils/storagePaths";

/** Private files with readable names, for sharing and viewing. They last until the next launch or sign-out. */
export function createTemporaryFiles({ adapters: { crypto, files }, userId, downloadFile }) {
  const directory = `${getUserDirectory(userId)}/temporary`;
  const generatePath = (fileName) => `${directory}/${crypto.generateUuid()}/${sanitizeFileName(fileName)}`;

  return {
    /** Resolves to the path of the downloaded file. `onProgress` receives a fraction from 0 to 1. */
    async download({ url, fileName, onProgress, signal }) {
      const path = generatePath(fileName);
      await downloadFile({ url, path, onProgress, signal });
      return path;
    },

    /** Resolves to the path of the copy. */
    async copy(sourcePath, fileName) {
      const path = generatePath(fileName);
      await files.writeFile(path, await files.readBytes(sourcePath));
      return path;
    },

    deleteAll: () => files.deleteDirectory(directory),
  };
}
