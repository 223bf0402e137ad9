import { File, Paths } from "expo-file-system";

// Paths are relative to the app's private document directory, whose absolute path changes when iOS updates the app.
const resolveFile = (path) => new File(Paths.document, path);

function createParentDirectory(file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
}

export const files = {
  getUri: (path) => resolveFile(path).uri,

  /** The value to append to a FormData. React Native's networking reads the file from its URI. */
  getUploadPart: (path) => ({ uri: resolveFile(path).uri, name: Paths.basename(path), type: "image/jpeg" }),

  readBytes: async (path) => resolveFile(path).bytes(),

  /** Writes a temporary file and renames it, so that `path` never holds partial content. */
  async writeFile(path, content) {
    const temporaryFile = resolveFile(`${path}.tmp`);
    createParentDirectory(temporaryFile);
    temporaryFile.write(content);
    temporaryFile.moveSync(resolveFile(path), { overwrite: true });
  },

  /** Moves the file at `sourceUri` into private storage. */
  async importFile(sourceUri, path) {
    const file = resolveFile(path);
    createParentDirectory(file);
    await new File(sourceUri).move(file);
  },

  /** Does nothing when the file is absent. */
  async deleteFile(path) {
    const file = resolveFile(path);
    if (file.exists) file.delete();
  },
};
