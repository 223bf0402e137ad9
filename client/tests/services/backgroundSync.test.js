import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import { runBackgroundSync } from "../../services/uploads/backgroundSync";
import { getRecord, installFakeTimers, listPhotoIds, startWithPhotos, waitForState } from "../support/captures";
import { createTestPhone, createTestSession, terminateApp } from "../support/testPhone";

let user;
let project;
let phone;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  phone = createTestPhone({ isOnline: false });
});
afterEach(() => jest.useRealTimers());

test("the background task uploads without the app's screens", async () => {
  await startWithPhotos({ phone, user, project }, 3);
  terminateApp();
  phone.deviceStore.setState({ isOnline: true, isForeground: false });

  await runBackgroundSync(await createTestSession(phone));

  expect(await listPhotoIds(user, project)).toHaveLength(3);
});

test("the background task waits for a connection that is reported just after it starts", async () => {
  installFakeTimers();
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);
  let finalState;
  runBackgroundSync(services.session).then(() => (finalState = getRecord(services, record.id).state));
  await jest.advanceTimersByTimeAsync(800);

  setOnline(true);
  await waitForState(services, record, "uploaded");
  await jest.advanceTimersByTimeAsync(2_000);

  expect(finalState).toBe("uploaded");
});
