import { QueryObserver } from "@tanstack/react-query";

import { createProject, createTestUser, listPhotos } from "../../../dev/testing/apiData.mjs";
import { fillStorage, setPlan } from "../../../dev/testing/plans.mjs";
import { addMember } from "../../../dev/testing/teamData.mjs";
import { PROJECT_LIST_KEY } from "../../api/queryKeys";
import { capturePhoto, getRecord, waitForState } from "../support/captures";
import { createTestPhone, startServices, terminateApp } from "../support/testPhone";

let owner, project, editor, phone, services, record;

beforeEach(async () => {
  owner = await createTestUser();
  project = await createProject(owner);
  editor = await addMember(owner, project, "editor");
  await fillStorage(owner, project);
  phone = createTestPhone();
  services = await startServices(phone, editor);
  record = await waitForState(services, await capturePhoto(services, project), "failed");
});

test("a blocked upload is not sent again while storage is full", async () => {
  await services.quotaWatcher.resumeUploads();

  expect(getRecord(services, record.id)).toMatchObject({ state: "failed", errorCode: "owner_storage_limit" });
});

test("a member's blocked upload resumes when the owner upgrades", async () => {
  // The Projects tab keeps this query active.
  new QueryObserver(services.queryClient, {
    queryKey: PROJECT_LIST_KEY,
    queryFn: () => [project],
    staleTime: 0,
  }).subscribe(() => {});

  await setPlan(owner, "essential");

  await waitForState(services, record, "uploaded");
  expect(await listPhotos(owner, project)).toHaveLength(1);
});

test("a blocked upload resumes at launch when the owner upgraded meanwhile", async () => {
  terminateApp();
  await setPlan(owner, "pro");

  await waitForState(await startServices(phone), record, "uploaded");

  expect(await listPhotos(owner, project)).toHaveLength(1);
});
