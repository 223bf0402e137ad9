const MIME_TYPES_BY_EXTENSION = { jpg: "image/jpeg", pdf: "application/pdf", zip: "application/zip" };

/** Private storage as a map from path to Blob. File URIs are object URLs. */
export function createFakeFiles(deviceStore, fileMap) {
  const urisByBlob = new WeakMap();
  const listPaths = (directoryPath) => [...fileMap.keys()].filter((path) => path.startsWith(`${directoryPath}/`));

  function getBlob(path) {
    if (!fileMap.has(path)) throw new Error(`file does not exist: path=${path}`);
    return fileMap.get(path);
  }

  async function writeFile(path, content) {
    const blob = new Blob([content], { type: MIME_TYPES_BY_EXTENSION[path.split(".").at(-1)] });
    if (blob.size > deviceStore.getState().freeBytes) throw new Error(`no space left on device: path=${path}`);
    await fileMap.set(path, blob);
  }

  return {
    getUri(path) {
      const blob = fileMap.get(path) ?? new Blob();
      if (!urisByBlob.has(blob)) urisByBlob.set(blob, URL.createObjectURL(blob));
      return urisByBlob.get(blob);
    },
    getFreeBytes: () => deviceStore.getState().freeBytes,
    getUploadPart: (path) => new File([getBlob(path)], "photo.jpg", { type: "image/jpeg" }),
    listFiles: async (directoryPath) => listPaths(directoryPath),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    readText: async (path) => getBlob(path).text(),
    writeFile,
    importFile: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),

    async downloadFile(url, path, { headers, signal, onProgress }) {
      if (!deviceStore.getState().isOnline) throw new Error("simulated offline");
      const response = await fetch(url, { headers, signal });
      const { status } = response;
      if (!response.ok) throw Object.assign(new Error(`download failed: status=${status}`), { status });
      const blob = await response.blob();
      onProgress({ loaded: blob.size, total: blob.size });
      await writeFile(path, blob);
    },

    deleteFile: async (path) => void (await fileMap.delete(path)),
    async deleteDirectory(directoryPath) {
      await Promise.all(listPaths(directoryPath).map((path) => fileMap.delete(path)));
    },
  };
}
