import { randomUUID } from "node:crypto";

import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { getRecord, listPhotoIds, startWithPhotos, waitForState, waitUntil } from "../support/captures";
import { createTestImage } from "../support/images";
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

test("two photos upload at a time", async () => {
  const [services, ...records] = await startWithPhotos({ phone, user, project }, 4);

  setOnline(true);

  expect(records.map(({ id }) => getRecord(services, id).state)).toEqual([
    "uploading",
    "uploading",
    "queued",
    "queued",
  ]);
});

test("an unreadable photo shows its reason and does not block the others", async () => {
  const [services, first, unreadable, last] = await startWithPhotos({ phone, user, project }, 3);
  phone.host.fileMap.delete(unreadable.localPath);

  setOnline(true);

  await waitUntil(() => services.uploadWorker.isIdle());
  expect(await listPhotoIds(user, project)).toEqual([first.id, last.id].sort());
  expect(getRecord(services, unreadable.id)).toMatchObject({ state: "failed", errorCode: "file_unreadable" });
});

test("the versions of a pending photo upload after it, in order", async () => {
  const [services, photo] = await startWithPhotos({ phone, user, project }, 1);
  const versions = [];
  for (const width of [1600, 16]) {
    const fields = { id: randomUUID(), kind: "edit", photoId: photo.id, projectId: project.id };
    versions.push(await services.uploadQueue.enqueueVersion(fields, await createTestImage({ width, height: width })));
  }

  setOnline(true);

  await Promise.all(versions.map((version) => waitForState(services, version, "uploaded")));
  expect(await listPhotos(user, project)).toMatchObject([{ currentVersionId: versions[1].id }]);
});

test("uploads finish on a full disk", async () => {
  const [services, record] = await startWithPhotos({ phone, user, project }, 1);

  phone.deviceStore.setState({ freeBytes: 0, isOnline: true });

  await waitForState(services, record, "uploaded");
  expect(await listPhotoIds(user, project)).toEqual([record.id]);
});
