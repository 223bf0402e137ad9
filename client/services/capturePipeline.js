import { createStampWorker } from "./stampWorker";
import { formatStampText } from "../utils/stampText";

/** Saves camera frames with their readings, and stamps them afterwards. */
export function createCapturePipeline({ adapters, uploadQueue, uploadQueueStore }) {
  let activeCaptureCount = 0;
  const shouldDefer = () => activeCaptureCount > 0;
  const stampWorker = createStampWorker({ adapters, uploadQueue, uploadQueueStore, shouldDefer });

  return {
    start: stampWorker.start,
    isIdle: stampWorker.isIdle,

    /**
     * Resolves to the record as soon as the frame of `takePicture()` is stored, before it is stamped.
     * `readings` is the result of getSensorReadings at the moment of `capturedAt`.
     */
    async capturePhoto({ takePicture, project, capturedAt, readings, tags = [], isFullResolution = false }) {
      const photoFields = {
        projectId: project.id,
        projectName: project.name,
        capturedAt,
        ...readings,
        stampText: formatStampText({ capturedAt, ...readings, projectName: project.name }),
        caption: null,
        tags,
        isFullResolution,
      };
      activeCaptureCount += 1;
      try {
        return await uploadQueue.enqueueFrame(photoFields, await takePicture());
      } finally {
        activeCaptureCount -= 1;
        stampWorker.scheduleStamp();
      }
    },
  };
}
