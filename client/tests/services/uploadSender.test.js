import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import {
  createPortalResponse,
  getRecord,
  interceptUploads,
  startWithPhotos,
  waitForAttemptCount,
  waitForState,
} from "../support/captures";
import { createTestPhone } from "../support/testPhone";

let user;
let project;
let phone;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  phone = createTestPhone({ isOnline: false });
});

test("half a JPEG in transit is rejected, and the local copy stays queued", async () => {
  interceptUploads(phone, (config, sendRequest) => {
    const file = config.data.get("file");
    config.data.set("file", new File([file.slice(0, file.size >> 1)], "photo.jpg"));
    return sendRequest(config);
  });
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);

  setOnline(true);

  await waitForAttemptCount(services, record, 1);
  expect(getRecord(services, record.id)).toMatchObject({ state: "queued", errorCode: "sha256_mismatch" });
  expect(phone.host.fileMap.get(record.localPath).size).toBe(record.sizeBytes);
});

test("a damaged local file fails without further attempts", async () => {
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  await phone.adapters.files.writeFile(record.localPath, "damaged");

  setOnline(true);

  expect(await waitForState(services, record, "failed")).toMatchObject({ errorCode: "file_damaged", attemptCount: 1 });
});

test.each([
  ["a captive portal's page", createPortalResponse],
  ["JSON without the sha256", (config) => ({ ...createPortalResponse(config), data: { status: "ok" } })],
])("status 200 with %s does not mark the photo uploaded", async (_name, createResponse) => {
  interceptUploads(phone, createResponse);
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);

  setOnline(true);

  await waitForAttemptCount(services, record, 1);
  expect(getRecord(services, record.id)).toMatchObject({ state: "queued", uploadedAtMs: null });
});
