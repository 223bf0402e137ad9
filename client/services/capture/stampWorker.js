import { PHOTO_LONG_EDGE_PX } from "../../config/constants";
import { insertSegments } from "../../utils/capture/jpegSegments";
import { getFramePath } from "../../utils/storagePaths";
import { splitColorProfile } from "../images/colorProfile";
import { writeExif } from "../images/exif";
import { loadFontSet } from "../images/imageText";
import { renderStampedPhoto, renderStampedPhotoOnThread } from "../images/stampRenderer";

// A 4:3 image of this long edge has 50 megapixels; the server accepts 60.
const FULL_RESOLUTION_LONG_EDGE_PX = 8192;
// A frame that exhausts the phone's memory would otherwise end the app at every launch.
const MAX_INTERRUPTED_ATTEMPT_COUNT = 3;

/**
 * Turns "captured" records into "queued" ones, one at a time, so that at most one decoded image is in memory.
 * `shouldDefer()` is true while the camera needs the memory and the processor.
 */
export function createStampWorker({ adapters, uploadQueue, uploadQueueStore, shouldDefer }) {
  const { crashReporter, crypto, files, imageFonts, workerThread } = adapters;
  const { records, pendingRecords, putRecords } = uploadQueueStore.getState();
  let isRunning = false;
  let isBusy = false;

  /** A fault of the worker thread must not stop stamping, so the JavaScript thread then renders the photo. */
  async function renderPhoto(options) {
    try {
      return await renderStampedPhotoOnThread(workerThread, options);
    } catch (threadError) {
      const photo = renderStampedPhoto(options);
      crashReporter.reportError(threadError);
      return photo;
    }
  }

  async function stampRecord(record) {
    const framePath = getFramePath(record.localPath);
    await uploadQueue.updateRecord(record.id, ({ attemptCount }) => ({ attemptCount: attemptCount + 1 }));
    const fontSet = await loadFontSet(imageFonts);
    const maxLongEdgePx = record.isFullResolution ? FULL_RESOLUTION_LONG_EDGE_PX : PHOTO_LONG_EDGE_PX;
    const { pixelBytes, profileBytes } = splitColorProfile(await files.readBytes(framePath));
    const { bytes: jpegBytes, ...size } = await renderPhoto({
      frameBytes: pixelBytes,
      stampText: record.stampText,
      fontSet,
      maxLongEdgePx,
    });
    const bytes = writeExif(insertSegments(jpegBytes, profileBytes), record);
    const sha256 = await crypto.computeSha256(bytes);

    if (!isRunning) return;
    await uploadQueue.updateRecord(record.id, async () => {
      await files.writeFile(record.localPath, bytes);
      return { state: "queued", attemptCount: 0, sha256, sizeBytes: bytes.length, ...size };
    });
    // After a sign-out, the services of the next sign-in may be reading the frame.
    if (isRunning) await files.deleteFile(framePath);
  }

  /** The failure is not stored, since its cause may be a full disk. The frame stays. */
  function markFailed(id) {
    if (records[id]?.state === "captured") putRecords([{ ...records[id], state: "failed", errorCode: "stamp_failed" }]);
  }

  async function attemptStamp(record) {
    try {
      if (record.attemptCount < MAX_INTERRUPTED_ATTEMPT_COUNT) await stampRecord(record);
      else markFailed(record.id);
    } catch (error) {
      markFailed(record.id);
      crashReporter.reportError(error);
    }
  }

  // The newest is first, because it is the one that the camera's "Last photo" button opens.
  const findCapturedRecord = () => [...pendingRecords.values()].findLast(({ state }) => state === "captured");

  function scheduleStamp() {
    if (isBusy || !isRunning) return;
    isBusy = true;
    // Laying out the stamp blocks the JavaScript thread, so pending touches and renders run before each photo.
    setTimeout(async () => {
      const record = isRunning && !shouldDefer() && findCapturedRecord();
      if (record) await attemptStamp(record);
      isBusy = false;
      if (record) scheduleStamp();
    });
  }

  return {
    scheduleStamp,
    isIdle: () => !isBusy,

    /** Returns a stop function. */
    start() {
      isRunning = true;
      const unsubscribe = uploadQueueStore.subscribe(scheduleStamp);
      scheduleStamp();
      return () => {
        isRunning = false;
        unsubscribe();
      };
    },
  };
}
