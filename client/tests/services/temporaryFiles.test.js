import { randomUUID } from "node:crypto";

import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { getPhotoFileUrl } from "../../api/photos";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let user;
let phone;
let services;

async function restartApp() {
  terminateApp();
  services = await startServices(phone);
}

beforeEach(async () => {
  user = await createTestUser();
  phone = createTestPhone();
  services = await startServices(phone, user);
});

test("a download has a safe name, and lasts until the next launch", async () => {
  const photo = await uploadPhoto(user, await createProject(user));
  const url = getPhotoFileUrl(services.http, photo.id, {});

  const path = await services.temporaryFiles.download({ url, fileName: "../Lot 4/5: East..jpg" });

  expect(path).toMatch(/\/temporary\/[\w-]+\/Lot 4 5 East\.jpg$/);
  expect(phone.host.fileMap.get(path).size).toBe(photo.sizeBytes);
  await restartApp();
  expect(phone.host.fileMap.has(path)).toBe(false);
});

test("a download of a missing file rejects with its status", async () => {
  const url = getPhotoFileUrl(services.http, randomUUID(), {});

  await expect(services.temporaryFiles.download({ url, fileName: "photo.jpg" })).rejects.toMatchObject({
    status: 404,
  });
});
