/** Private storage as a map from path to Blob. File URIs are object URLs. */
export function createFakeFiles(fileMap) {
  const urisByBlob = new WeakMap();

  function getBlob(path) {
    if (!fileMap.has(path)) throw new Error(`file does not exist: path=${path}`);
    return fileMap.get(path);
  }

  async function writeFile(path, content) {
    await fileMap.set(path, new Blob([content]));
  }

  return {
    getUri(path) {
      const blob = fileMap.get(path) ?? new Blob();
      if (!urisByBlob.has(blob)) urisByBlob.set(blob, URL.createObjectURL(blob));
      return urisByBlob.get(blob);
    },
    getUploadPart: (path) => new File([getBlob(path)], "photo.jpg", { type: "image/jpeg" }),
    readBytes: async (path) => new Uint8Array(await getBlob(path).arrayBuffer()),
    writeFile,
    importFile: async (sourceUri, path) => writeFile(path, await (await fetch(sourceUri)).blob()),
    deleteFile: async (path) => void (await fileMap.delete(path)),
  };
}
