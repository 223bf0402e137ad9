import { createFontSet } from "./imageText";
import { renderStampedPhoto } from "./stampRenderer";
import { PHOTO_LONG_EDGE_PX } from "../config/constants";
import { formatStampText } from "../utils/stampText";

/** Turns a camera frame into a stamped file in private storage and a record in the upload queue. */
export function createCapturePipeline({ adapters: { crypto, files, imageFonts }, userId, uploadQueueStore }) {
  let fontSet;

  return {
    /** `readings` is the result of getSensorReadings at the moment of `capturedAt`. */
    async saveCapture({ frameUri, project, capturedAt, readings }) {
      const id = crypto.generateUuid();
      const localPath = `users/${userId}/projects/${project.id}/${id}.jpg`;
      const framePath = `${localPath}.frame`;
      const stampText = formatStampText({ capturedAt, ...readings, projectName: project.name });

      await files.importFile(frameUri, framePath);
      fontSet ??= createFontSet(await imageFonts.readFontFiles());
      const frameBytes = await files.readBytes(framePath);
      const { bytes, width, height } = renderStampedPhoto({
        frameBytes,
        stampText,
        fontSet,
        maxLongEdgePx: PHOTO_LONG_EDGE_PX,
      });
      await files.writeFile(localPath, bytes);

      await uploadQueueStore.getState().saveRecord({
        id,
        projectId: project.id,
        state: "queued",
        capturedAt,
        ...readings,
        stampText,
        caption: null,
        tags: [],
        localPath,
        sha256: await crypto.computeSha256(bytes),
        sizeBytes: bytes.length,
        width,
        height,
        attemptCount: 0,
        nextAttemptAtMs: 0,
        errorCode: null,
        uploadedAtMs: null,
      });
      await files.deleteFile(framePath);
      return id;
    },
  };
}
