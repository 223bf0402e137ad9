import { LONGEST_DISPLAY_NAME, LONGEST_PROJECT_NAME } from "./longestNames.mjs";
import { createProject, createTestUser, downloadBytes, uploadPhoto } from "../../dev/testing/apiData.mjs";
import { setPlan } from "../../dev/testing/plans.mjs";

const LONGEST_CAPTION = "".padEnd(1000, "Waterproofing membrane lapped at the north foundation wall. ");
const LONGEST_TAGS = Array.from({ length: 20 }, (_, index) => `Level ${index + 10} mechanical room northeast riser`);

/** Uploads the frame `frameIndex` of the fake camera. */
export async function uploadFrame(user, project, frameIndex, fields) {
  return uploadPhoto(user, project, {
    bytes: await downloadBytes(user, `/dev/camera-frames/${frameIndex}`),
    ...fields,
  });
}

/** A photo whose caption, tags, uploader name and project name have their maximum lengths. */
export async function createLongestTextPhoto() {
  const user = await createTestUser({ displayName: LONGEST_DISPLAY_NAME });
  await setPlan(user, "pro");
  const project = await createProject(user, { name: LONGEST_PROJECT_NAME });
  const photo = await uploadPhoto(user, project, {
    caption: LONGEST_CAPTION,
    tags: LONGEST_TAGS,
    capturedAt: "2025-09-24T20:48:00+13:00",
    lat: -21.13938,
    lng: -175.20486,
    accuracyM: 1200,
    headingDeg: 315,
    altitudeM: 2048,
  });
  return { user, project, photo };
}
