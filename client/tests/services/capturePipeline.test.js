import { createHash } from "node:crypto";

import { Skia } from "@shopify/react-native-skia";

import { getFramePath } from "../../utils/storagePaths";
import { capturePhoto, getRecord, waitForState, waitUntil } from "../support/captures";
import { createTestImage, decodeImage } from "../support/images";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

const { convertToDisplayP3, readExifTags } = globalThis.imageInspection;
const PROJECT = { id: "project", name: "Alder Street Residence" };
// The phone stays offline, so the server need not know this user.
const USER = { authResponse: { user: { id: "user" }, refreshToken: "token" } };

let phone;
let services;

async function captureStampedBytes(options) {
  const record = await waitForState(services, await capturePhoto(services, PROJECT, options), "queued");
  return { record, bytes: await phone.adapters.files.readBytes(record.localPath) };
}

beforeEach(async () => {
  phone = createTestPhone({ isOnline: false });
  services = await startServices(phone, USER);
});
afterEach(() => jest.restoreAllMocks());

test("a capture is confirmed once its frame is stored, before stamping", async () => {
  const record = await capturePhoto(services, PROJECT);

  expect(getRecord(services, record.id).state).toBe("captured");
  expect(phone.host.fileMap.has(getFramePath(record.localPath))).toBe(true);
});

test("stamping resumes after a restart with the readings of the capture, then deletes the frame", async () => {
  const record = await capturePhoto(services, PROJECT);
  terminateApp();

  services = await startServices(phone);

  expect(await waitForState(services, record, "queued")).toMatchObject({ stampText: record.stampText, headingDeg: 47 });
  await waitUntil(services.capturePipeline.isIdle);
  expect(phone.host.fileMap.has(getFramePath(record.localPath))).toBe(false);
});

test("the last capture of a burst is stamped first", async () => {
  const frameBytes = await createTestImage({ width: 64, height: 48 });
  const captureFrame = () => capturePhoto(services, PROJECT, { frameBytes });
  const runWorklet = jest.spyOn(phone.adapters.workerThread, "runWorklet").mockReturnValue(new Promise(() => {}));

  await Promise.all([captureFrame(), captureFrame(), captureFrame()]);

  await waitUntil(() => runWorklet.mock.calls.length === 1);
  const { pendingRecords } = services.uploadQueueStore.getState();
  expect([...pendingRecords.values()].map((record) => record.attemptCount)).toEqual([0, 0, 1]);
});

test("the sha256 covers the file with its EXIF", async () => {
  const { record, bytes } = await captureStampedBytes();

  expect(createHash("sha256").update(bytes).digest("hex")).toBe(record.sha256);
});

test("EXIF has the time, offset, position, bearing and altitude", async () => {
  const { bytes } = await captureStampedBytes({
    capturedAt: "2026-11-23T16:09:07.250-08:00",
    readings: { lat: -33.5, lng: -122.67648, accuracyM: 4, altitudeM: -12.5, headingDeg: 47.25 },
  });

  expect(await readExifTags(bytes)).toMatchObject({
    DateTimeOriginal: "2026:11:23 16:09:07",
    OffsetTimeOriginal: "-08:00",
    latitude: -33.5,
    longitude: expect.closeTo(-122.67648, 5),
    GPSHPositioningError: 4,
    GPSImgDirection: 47.25,
    GPSImgDirectionRef: "T",
    GPSAltitude: 12.5,
    GPSAltitudeRef: { 0: 1 },
  });
});

test("EXIF has no GPS tags without readings", async () => {
  const { bytes } = await captureStampedBytes({ readings: {} });

  expect(Object.keys(await readExifTags(bytes)).filter((name) => name.startsWith("GPS"))).toEqual([]);
});

test("a Display P3 frame keeps its colors", async () => {
  const frameBytes = await convertToDisplayP3(await createTestImage({ width: 64, height: 48, color: "#f97316" }));

  const { bytes } = await captureStampedBytes({ frameBytes });

  const [red, green, blue] = (await decodeImage(bytes)).getPixel(48, 24);
  expect(Math.hypot(red - 0xf9, green - 0x73, blue - 0x16)).toBeLessThan(10);
});

test.each([
  [false, 2560],
  [true, 4032],
])("with isFullResolution=%s, a 4032 px frame is saved at %i px", async (isFullResolution, expectedWidth) => {
  const frameBytes = await createTestImage({ width: 4032, height: 200 });

  const { bytes } = await captureStampedBytes({ frameBytes, isFullResolution });

  expect((await decodeImage(bytes)).width).toBe(expectedWidth);
});

test("a frame that cannot be decoded is kept, and does not block the others", async () => {
  const intact = await capturePhoto(services, PROJECT);
  const damaged = await capturePhoto(services, PROJECT, { frameBytes: new Uint8Array(100) });

  await waitUntil(services.capturePipeline.isIdle);

  expect(getRecord(services, intact.id).state).toBe("queued");
  expect(getRecord(services, damaged.id)).toMatchObject({ state: "failed", errorCode: "stamp_failed" });
  expect(phone.host.fileMap.has(getFramePath(damaged.localPath))).toBe(true);
});

test("a frame that Skia silently fails to draw is kept instead of a black photo", async () => {
  const canvas = Skia.PictureRecorder().beginRecording();
  jest.spyOn(Object.getPrototypeOf(canvas), "drawImageRectOptions").mockImplementation(() => {});

  const record = await waitForState(services, await capturePhoto(services, PROJECT), "failed");

  expect(phone.host.fileMap.has(getFramePath(record.localPath))).toBe(true);
});

test("a capture is confirmed while the worker thread stamps the previous one", async () => {
  const runWorklet = jest.spyOn(phone.adapters.workerThread, "runWorklet").mockReturnValue(new Promise(() => {}));
  const firstRecord = await capturePhoto(services, PROJECT);
  await waitUntil(() => runWorklet.mock.calls.length === 1);

  const secondRecord = await capturePhoto(services, PROJECT);

  expect([firstRecord, secondRecord].map(({ id }) => getRecord(services, id).state)).toEqual(["captured", "captured"]);
});

test("a photo is stamped when the worker thread fails", async () => {
  jest.spyOn(phone.adapters.workerThread, "runWorklet").mockRejectedValue(new Error("runtime is unavailable"));

  const { bytes } = await captureStampedBytes();

  expect(await decodeImage(bytes)).toMatchObject({ width: 64, height: 48 });
});

test("a frame whose stamping ended the app three times waits for Retry", async () => {
  const readBytes = jest.spyOn(phone.adapters.files, "readBytes").mockReturnValue(new Promise(() => {}));
  const record = await capturePhoto(services, PROJECT);

  for (let launchCount = 1; launchCount <= 3; launchCount++) {
    await waitUntil(() => readBytes.mock.calls.length === launchCount);
    terminateApp();
    services = await startServices(phone);
  }

  expect(await waitForState(services, record, "failed")).toMatchObject({ errorCode: "stamp_failed" });
});

test("a capture on a full disk is rejected", async () => {
  phone.deviceStore.setState({ freeBytes: 0 });

  await expect(capturePhoto(services, PROJECT)).rejects.toThrow("no space left");
});

test("forty 12 MP captures in a row are all saved, with one decoded image at a time", async () => {
  const frameBytes = await createTestImage({ width: 4032, height: 3024 });
  const decodeFrame = Skia.Image.MakeImageFromEncoded.bind(Skia.Image);
  const disposeSpies = [];
  const liveImageCounts = [];
  jest.spyOn(Skia.Image, "MakeImageFromEncoded").mockImplementation((data) => {
    const image = decodeFrame(data);
    disposeSpies.push(jest.spyOn(image, "dispose"));
    liveImageCounts.push(disposeSpies.filter((spy) => spy.mock.calls.length === 0).length);
    return image;
  });

  const records = [];
  for (let index = 0; index < 40; index++) records.push(await capturePhoto(services, PROJECT, { frameBytes }));

  for (const record of records.reverse()) await waitForState(services, record, "queued");
  expect(liveImageCounts).toEqual(Array(40).fill(1));
}, 300_000);
