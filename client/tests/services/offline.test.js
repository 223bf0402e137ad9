import { randomUUID } from "node:crypto";

import { createProject, createTestUser, listPhotos, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { getPhotoFileUrl, listPhotos as requestPhotos } from "../../api/photos";
import { listProjects } from "../../api/projects";
import { getPhotoKey, getProjectKey, PROJECT_LIST_KEY } from "../../api/queryKeys";
import { getRecord, queuePhotos, waitForState, waitUntil } from "../support/captures";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let user;
let phone;
let services;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });
const listEdits = () => services.editQueueStore.getState().edits;
const buildNewProject = () => ({ id: randomUUID(), name: "Cedar Court" });
const fillFreePlan = () => Promise.all([createProject(user), createProject(user)]);
const fetchProjects = () =>
  services.queryClient.fetchQuery({
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => listProjects(services.http),
    staleTime: 0,
  });

async function restartApp() {
  terminateApp();
  services = await startServices(phone);
}

/** Loads a project with one photo, and waits until the phone has its thumbnail. */
async function cacheGallery() {
  const project = await createProject(user);
  const photo = await uploadPhoto(user, project, { caption: "Footing" });
  await fetchProjects();
  services.queryClient.setQueryData(getPhotoKey(photo.id), photo);
  await services.queryClient.fetchInfiniteQuery({
    queryKey: getProjectKey(project.id, "photos"),
    queryFn: () => requestPhotos(services.http, project.id),
    initialPageParam: null,
  });
  await waitUntil(
    async () => services.offlineCache.findThumbnailPath(photo.id) && (await readStoredText()).includes("pageParams"),
  );
  return { project, photo };
}

async function readStoredText() {
  const entries = [...phone.host.fileMap].map(async ([path, blob]) => path + (await blob.text()));
  return (await Promise.all(entries)).join();
}

beforeEach(async () => {
  user = await createTestUser();
  phone = createTestPhone();
  services = await startServices(phone, user);
});

describe("edits", () => {
  test("a project, its center, a photo and a caption made offline sync in order after a restart", async () => {
    const project = buildNewProject();
    setOnline(false);
    await services.editQueue.submitNewProject(project);
    await services.editQueue.submitProjectEdit(project.id, { centerLat: 45.5, centerLng: -122.5 });
    const [record] = await queuePhotos(services, project);
    await services.editQueue.submitPhotoEdit(record.id, { caption: " Footing " });
    await restartApp();

    setOnline(true);

    await waitUntil(() => listEdits().length === 0);
    expect(await listPhotos(user, project)).toMatchObject([{ id: record.id, caption: "Footing" }]);
    expect((await user.http.get(`/projects/${project.id}`)).data.centerLat).toBe(45.5);
  });

  test("the last of several offline edits to an uploaded photo wins", async () => {
    const project = await createProject(user);
    const photo = await uploadPhoto(user, project);
    setOnline(false);
    for (const changes of [{ caption: "First" }, { tags: ["rebar"] }, { caption: "Second" }]) {
      await services.editQueue.submitPhotoEdit(photo.id, changes);
    }

    setOnline(true);

    await waitUntil(() => listEdits().length === 0);
    expect(await listPhotos(user, project)).toMatchObject([{ caption: "Second", tags: ["rebar"] }]);
  });

  test("online, a project over the plan's limit is rejected at once and not kept", async () => {
    await fillFreePlan();

    await expect(services.editQueue.submitNewProject(buildNewProject())).rejects.toMatchObject({ status: 402 });

    expect(listEdits()).toEqual([]);
  });

  test("the photos of an offline project that is refused stay, and can be moved", async () => {
    const [otherProject] = await fillFreePlan();
    const project = buildNewProject();
    setOnline(false);
    await services.editQueue.submitNewProject(project);
    const [record] = await queuePhotos(services, project);
    setOnline(true);
    await waitUntil(() => listEdits()[0].errorCode === "project_limit");

    await services.uploadQueue.movePhoto(record.id, otherProject.id);

    await waitForState(services, record, "uploaded");
    expect(await listPhotos(user, otherProject)).toHaveLength(1);
  });
});

describe("cache", () => {
  test("an offline launch has the projects, roles, gallery and thumbnails", async () => {
    const { project, photo } = await cacheGallery();
    setOnline(false);

    await restartApp();

    const { queryClient, offlineCache } = services;
    expect(queryClient.getQueryData(PROJECT_LIST_KEY)).toMatchObject([{ id: project.id, role: "owner" }]);
    expect(queryClient.getQueryData(getProjectKey(project.id, "photos")).pages[0].items).toEqual([photo]);
    expect(phone.host.fileMap.has(offlineCache.findThumbnailPath(photo.id))).toBe(true);
  });

  test("losing a project deletes its data from the phone, and keeps its pending photos", async () => {
    const { project, photo } = await cacheGallery();
    await user.http.delete(`/projects/${project.id}`);
    setOnline(false);
    const [record] = await queuePhotos(services, project);

    setOnline(true);
    await fetchProjects();

    await waitUntil(async () => !(await readStoredText()).includes(photo.id));
    expect(services.queryClient.getQueryData(getPhotoKey(photo.id))).toBeUndefined();
    expect(phone.host.fileMap.has(getRecord(services, record.id).localPath)).toBe(true);
  });

  test("signing out deletes the cache", async () => {
    await cacheGallery();

    await services.session.signOut();

    expect([...phone.host.fileMap.keys()]).toEqual([]);
  });

  test("a damaged cache file does not stop the launch", async () => {
    await phone.adapters.files.writeFile(`users/${user.id}/cache/queries.json`, "[{");

    await restartApp();

    expect(services.session.store.getState().status).toBe("signedIn");
  });
});

describe("temporary files", () => {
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
});
