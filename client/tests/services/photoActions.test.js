import { resolveObjectURL } from "node:buffer";

import { unzipSync } from "fflate";

import {
  computeSha256,
  createProject,
  createTestUser,
  listPhotos,
  uploadPhoto,
} from "../../../dev/testing/apiData.mjs";
import { deletePhotos, movePhotos, tagPhotos } from "../../services/photos/photoActions";
import { sharePhotos } from "../../services/photos/photoSharing";
import { toLocalPhoto } from "../../utils/gallery/galleryItems";
import { getRecord, queuePhotos, waitForState, waitUntil } from "../support/captures";
import { createTestImage } from "../support/images";
import { createTestPhone, startServices } from "../support/testPhone";

const ADD_ROOF_TAG = { addedTags: ["roof"], removedTags: [] };

let user;
let project;
let phone;
let services;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });
const listIds = async (listedProject) => (await listPhotos(user, listedProject)).map((photo) => photo.id);
const listTags = async () => (await listPhotos(user, project)).map((photo) => photo.tags);

async function createUploadedPhoto(fields) {
  const bytes = await createTestImage({ width: 64, height: 48 });
  return uploadPhoto(user, project, { bytes, capturedAt: "2025-09-11T08:59:07+09:00", ...fields });
}

/** Leaves the phone offline. */
async function createPendingPhoto() {
  setOnline(false);
  const [record] = await queuePhotos(services, project);
  return toLocalPhoto(record, user);
}

async function shareAndReadFile(photos) {
  await sharePhotos(services, {
    adapters: phone.adapters,
    photos,
    signal: new AbortController().signal,
    onProgress() {},
  });
  const [{ uri }] = phone.deviceStore.getState().sharedItems;
  return new Uint8Array(await resolveObjectURL(uri).arrayBuffer());
}

beforeEach(async () => {
  user = await createTestUser();
  project = await createProject(user);
  phone = createTestPhone();
  services = await startServices(phone, user);
});

test("a pending photo is deleted without a connection", async () => {
  const photo = await createPendingPhoto();

  await deletePhotos(services, [photo]);

  expect(getRecord(services, photo.id)).toBeUndefined();
});

test("a pending photo stays when the uploaded photo selected with it cannot be deleted", async () => {
  const photos = [await createUploadedPhoto(), await createPendingPhoto()];

  await expect(deletePhotos(services, photos)).rejects.toMatchObject({ code: "network_error" });

  expect(getRecord(services, photos[1].id).state).toBe("queued");
});

test("a photo that finished uploading after it was selected is moved on the server", async () => {
  const destination = await createProject(user);
  const photo = await createPendingPhoto();
  setOnline(true);
  await waitForState(services, photo, "uploaded");

  await movePhotos(services, [photo], destination.id);

  expect(await listIds(destination)).toEqual([photo.id]);
});

test("a pending photo that is moved offline uploads to the destination", async () => {
  const destination = await createProject(user);
  const photo = await createPendingPhoto();

  await movePhotos(services, [photo], destination.id);
  setOnline(true);
  await waitForState(services, photo, "uploaded");

  expect([await listIds(project), await listIds(destination)]).toEqual([[], [photo.id]]);
});

test("tags that are added offline reach both uploaded and pending photos", async () => {
  const photos = [await createUploadedPhoto({ tags: ["Unit 12"] }), await createPendingPhoto()];

  await tagPhotos(services, photos, ADD_ROOF_TAG);
  setOnline(true);
  await waitUntil(() => services.editQueueStore.getState().edits.length === 0);

  expect(await listTags()).toEqual([["roof"], ["Unit 12", "roof"]]);
});

test("tagging keeps a tag that a teammate added after the photo was loaded", async () => {
  const photo = await createUploadedPhoto();
  await user.http.patch(`/photos/${photo.id}`, { tags: ["Unit 12"] });

  await tagPhotos(services, [photo], ADD_ROOF_TAG);

  expect(await listTags()).toEqual([["Unit 12", "roof"]]);
});

test("a 21st tag is refused offline too", async () => {
  const photo = await createUploadedPhoto({ tags: Array.from({ length: 20 }, (_, index) => `tag ${index}`) });
  setOnline(false);

  await expect(tagPhotos(services, [photo], ADD_ROOF_TAG)).rejects.toMatchObject({ code: "too_many_tags" });
});

test("a pending photo is shared without a connection", async () => {
  const photo = await createPendingPhoto();

  expect(computeSha256(await shareAndReadFile([photo]))).toBe(photo.sha256);
});

test("three photos from one second are shared as three exact files in a ZIP archive", async () => {
  const photos = [await createUploadedPhoto(), await createUploadedPhoto(), await createUploadedPhoto()];

  const bytesByName = unzipSync(await shareAndReadFile(photos));

  expect(Object.values(bytesByName).map(computeSha256)).toEqual(photos.map((photo) => photo.sha256));
});
