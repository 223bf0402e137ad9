import { createStampWorker } from "./stampWorker";
import { formatStampText } from "../../utils/capture/stampText";

// Stamping competes with the camera for memory, so it waits while captures follow each other more closely than this.
const BURST_INTERVAL_MS = 1_500;

/** Saves camera frames with their readings, and stamps them afterwards. */
export function createCapturePipeline({ adapters, uploadQueue, uploadQueueStore }) {
  let activeCaptureCount = 0;
  let burstLength = 0;
  let burstTimer;
  const shouldDefer = () => activeCaptureCount > 0 || burstLength > 1;
  const stampWorker = createStampWorker({ adapters, uploadQueue, uploadQueueStore, shouldDefer });

  function endBurst() {
    clearTimeout(burstTimer);
    burstLength = 0;
    stampWorker.scheduleStamp();
  }

  return {
    isIdle: () => stampWorker.isIdle() && !shouldDefer(),

    /** Returns a stop function. */
    start() {
      const stopStamping = stampWorker.start();
      return () => {
        stopStamping();
        endBurst();
      };
    },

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
      clearTimeout(burstTimer);
      burstLength += 1;
      activeCaptureCount += 1;
      try {
        return await uploadQueue.enqueueFrame(photoFields, await takePicture());
      } finally {
        activeCaptureCount -= 1;
        burstTimer = setTimeout(endBurst, BURST_INTERVAL_MS);
        stampWorker.scheduleStamp();
      }
    },
  };
}
