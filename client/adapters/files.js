import { Directory, File, Paths } from "expo-file-system";

import { getTemporaryPath } from "../utils/storagePaths";

// Paths are relative to the app's private document directory, whose absolute path changes when iOS updates the app.
const resolveFile = (path) => new File(Paths.document, path);
const resolveDirectory = (path) => new Directory(Paths.document, path);

function prepareFile(path) {
  const file = resolveFile(path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

async function deleteFile(path) {
  const file = resolveFile(path);
  if (file.exists) file.delete();
}

/**
 * `writeContent(file)` fills a temporary file that is then renamed, so that `path` never holds partial content.
 * The library deletes `path` before the rename, so a termination between the two leaves only the temporary file.
 */
async function replaceFile(path, writeContent) {
  const temporaryPath = getTemporaryPath(path);
  try {
    await writeContent(prepareFile(temporaryPath));
    resolveFile(temporaryPath).moveSync(resolveFile(path), { overwrite: true });
  } catch (error) {
    await deleteFile(temporaryPath);
    throw error;
  }
}

function listFilePaths(directoryPath) {
  return resolveDirectory(directoryPath)
    .list()
    .flatMap((entry) => {
      const path = `${directoryPath}/${entry.name}`;
      return entry instanceof Directory ? listFilePaths(path) : path;
    });
}

export const files = {
  getUri: (path) => resolveFile(path).uri,
  getFreeBytes: () => Paths.availableDiskSpace,

  /** The value to append to a FormData. React Native's networking reads the file from its URI. */
  getUploadPart(path) {
    const file = resolveFile(path);
    // The request would report an unreadable file as a network error.
    if (!file.exists) throw new Error(`file is missing or unreadable: path=${path}`);
    return { uri: file.uri, name: file.name, type: "image/jpeg" };
  },

  /** Resolves to the path of every file below `directoryPath`, which need not exist. */
  listFiles: async (directoryPath) => (resolveDirectory(directoryPath).exists ? listFilePaths(directoryPath) : []),

  readBytes: async (path) => resolveFile(path).bytes(),
  readText: async (path) => resolveFile(path).text(),

  /** `content` is a string or a Uint8Array. */
  writeFile: (path, content) => replaceFile(path, (file) => file.write(content)),

  /** Moves the file at `sourceUri` into private storage. */
  importFile: async (sourceUri, path) => new File(sourceUri).move(prepareFile(path)),

  /** Streams `url` to `path`. When the server refuses, the error has the response's `status`. */
  async downloadFile(url, path, { headers, signal, onProgress }) {
    const options = {
      headers,
      signal,
      idempotent: true,
      onProgress: ({ bytesWritten, totalBytes }) => onProgress({ loaded: bytesWritten, total: totalBytes }),
    };
    try {
      await replaceFile(path, (file) => File.downloadFileAsync(url, file, options));
    } catch (error) {
      // The library reports the status only in its message.
      const status = /response has status:? (\d{3})/.exec(error.message)?.[1];
      throw Object.assign(error, { status: status && Number(status) });
    }
  },

  /** Does nothing when the file is absent. */
  deleteFile,

  /** Deletes the directory with its content. Does nothing when it is absent. */
  async deleteDirectory(directoryPath) {
    const directory = resolveDirectory(directoryPath);
    if (directory.exists) directory.delete();
  },
};
