// SCHEDULE_COUNT and SCHEDULE_SEED select a longer or a different run on the model server.
import fc from "fast-check";

import { readFontFiles } from "../../../dev/scripts/imageFonts.cjs";
import { installFakeTimers } from "../support/captures";
import { createTestImage } from "../support/images";
import { runSchedule } from "../support/queueSimulation";
import { createModelServer, createRealServer } from "../support/simulationServers";

const MODEL_SCHEDULE_COUNT = Number(process.env.SCHEDULE_COUNT ?? 200);
const REAL_SCHEDULE_COUNT = 8;
const SEED = Number(process.env.SCHEDULE_SEED ?? 1);
const REQUEST_FAULTS = ["lostRequest", "lostResponse", "serverError", "errorAfterCommit", "captivePortal", "none"];

const defineAction = (weight, action, value = fc.constant(null)) => ({
  weight,
  arbitrary: fc.record({ action: fc.constant(action), value, tickCount: fc.integer({ min: 1, max: 40 }) }),
});

const scheduleArbitrary = fc.array(
  fc.oneof(
    defineAction(8, "capture"),
    defineAction(4, "terminateAtWrite", fc.record({ writeIndex: fc.nat(14), isInterrupted: fc.boolean() })),
    defineAction(3, "setOnline", fc.boolean()),
    defineAction(3, "failRequests", fc.array(fc.constantFrom(...REQUEST_FAULTS), { minLength: 1, maxLength: 4 })),
    defineAction(2, "switchAccount", fc.nat(1)),
    defineAction(2, "advanceTime", fc.constantFrom(5_000, 30_000, 600_000)),
    defineAction(1, "caption"),
    defineAction(1, "createProject"),
    defineAction(1, "terminate"),
    defineAction(1, "loseIndex"),
  ),
  { minLength: 1, maxLength: 20, size: "max" },
);

let phoneOptions;

async function checkSchedule(schedule, server) {
  const { captures, pendingRecords, filePaths } = await runSchedule(schedule, { server, ...phoneOptions });
  const photos = await server.listPhotos();

  for (const { capturedAt, isConfirmed, ...expectedFields } of captures) {
    const matchingPhotos = photos.filter((photo) => Date.parse(photo.capturedAt) === Date.parse(capturedAt));
    // A capture that a termination interrupted may be absent.
    if (isConfirmed || matchingPhotos.length > 0) expect(matchingPhotos).toMatchObject([expectedFields]);
  }
  expect(pendingRecords).toEqual([]);
  expect(filePaths.filter((path) => path.endsWith(".frame.jpg"))).toEqual([]);
}

beforeAll(async () => {
  phoneOptions = { frameBytes: await createTestImage({ width: 32, height: 24 }), imageFonts: { readFontFiles } };
});
beforeEach(installFakeTimers);
afterEach(() => jest.useRealTimers());

test.each([
  ["model", createModelServer, MODEL_SCHEDULE_COUNT],
  ["real", createRealServer, REAL_SCHEDULE_COUNT],
])(
  "every confirmed capture reaches the %s server exactly once, under its author",
  (_name, createServer, numRuns) =>
    fc.assert(
      fc.asyncProperty(scheduleArbitrary, async (schedule) => checkSchedule(schedule, await createServer())),
      { numRuns, seed: SEED },
    ),
  300_000 + MODEL_SCHEDULE_COUNT * 500,
);
