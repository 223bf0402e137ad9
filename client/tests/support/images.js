// The functions of dev/testing/imageInspection.mjs, which environment.js loads outside Jest's module system.
export const { createTestImage, decodeImage, readStampBand } = globalThis.imageInspection;
