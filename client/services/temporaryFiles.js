import { sanitizeFileName } from "../utils/fileNames";
import { getUserDirectory } from "../utils/storagePaths";

/** Private files with readable names, for sharing and viewing. They last until the next launch or sign-out. */
export function createTemporaryFiles({ adapters: { crypto, files }, userId, downloadFile }) {
  const directory = `${getUserDirectory(userId)}/temporary`;
  const generatePath = (fileName) => `${directory}/${crypto.generateUuid()}/${sanitizeFileName(fileName)}`;

  async function writeFile(bytes, fileName) {
    const path = generatePath(fileName);
    await files.writeFile(path, bytes);
    return path;
  }

  // Each function that creates a file resolves to its path.
  return {
    write: writeFile,
    copy: async (sourcePath, fileName) => writeFile(await files.readBytes(sourcePath), fileName),

    /** `onProgress` receives a fraction from 0 to 1. */
    async download({ url, fileName, onProgress, signal }) {
      const path = generatePath(fileName);
      await downloadFile({ url, path, onProgress, signal });
      return path;
    },

    deleteAll: () => files.deleteDirectory(directory),
  };
}
