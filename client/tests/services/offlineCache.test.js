import { createProject, createTestUser, uploadPhoto } from "../../../dev/testing/apiData.mjs";
import { listPhotos as requestPhotos } from "../../api/photos";
import { listProjects } from "../../api/projects";
import { getPhotoKey, getProjectKey, PROJECT_LIST_KEY } from "../../api/queryKeys";
import { getRecord, queuePhotos, waitUntil } from "../support/captures";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let user;
let phone;
let services;

const setOnline = (isOnline) => phone.deviceStore.setState({ isOnline });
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
