import { createProject, createTestUser } from "../../../dev/testing/apiData.mjs";
import { queuePhotos, waitUntil } from "../support/captures";
import { createTestPhone, startServices } from "../support/testPhone";

let user, phone, session;

beforeEach(async () => {
  user = await createTestUser();
  phone = createTestPhone({ isOnline: false });
  const services = await startServices(phone, user);
  session = services.session;
  await queuePhotos(services, await createProject(user));
});

const listUserEntries = () =>
  [...phone.host.fileMap.keys(), ...phone.host.keyValueMap.keys()].filter((key) => key.includes(user.id));

async function reconnectUntilSignedOut() {
  phone.deviceStore.setState({ isOnline: true });
  await waitUntil(() => session.store.getState().status === "signedOut");
}

test("a phone that missed the account's deletion erases the user's data when it reconnects", async () => {
  await user.http.post("/me/deletion", { password: user.password });

  await reconnectUntilSignedOut();

  expect(listUserEntries()).toEqual([]);
});

test("a session that ended for another reason keeps the pending photo", async () => {
  await user.http.post("/auth/logout", { refreshToken: user.authResponse.refreshToken });

  await reconnectUntilSignedOut();

  expect(listUserEntries()).toContainEqual(expect.stringMatching(/\.jpg$/));
});
