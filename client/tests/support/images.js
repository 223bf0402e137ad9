// The functions of dev/testing/imageInspection.mjs, which environment.js loads outside Jest's module system.
export const { convertToDisplayP3, createTestImage, decodeImage, readExifTags, readStampBand } =
  globalThis.imageInspection;
