// Creates reports and links through the API.
import { setTimeout as sleep } from "node:timers/promises";

import { createProject, createTestUser, downloadBytes } from "./apiData.mjs";
import { setPlan } from "./plans.mjs";

const POLL_INTERVAL_MS = 100;

/** Resolves to a user on the Essential plan who has a company and a logo, and a project of theirs. */
export async function createReportAuthor() {
  const user = await createTestUser();
  await setPlan(user, "essential");
  await user.http.put("/me/company", { name: "Reyes Builders", contactLine: "503-555-0142" });
  const formData = new FormData();
  formData.append("file", new File([await downloadBytes(user, "/dev/sample-logo")], "logo.png"));
  await user.http.put("/me/company/logo", formData);
  return { user, project: await createProject(user, { address: "418 Alder St" }) };
}

export const getReport = async (user, report) => (await user.http.get(`/reports/${report.id}`)).data;

export const listReports = async (user, project) => (await user.http.get(`/projects/${project.id}/reports`)).data.items;

/** Resolves to the report when its job has ended. `fields` replace those of the request. */
export async function generateReport(user, project, photos, fields) {
  const items = photos.map((photo) => ({ photoId: photo.id, title: photo.caption ?? "" }));
  const body = { title: "Foundation inspection", items, ...fields };
  const { id } = (await user.http.post(`/projects/${project.id}/reports`, body)).data;
  let report = (await user.http.post(`/reports/${id}/pdf`)).data;
  while (report.status === "generating") {
    await sleep(POLL_INTERVAL_MS);
    report = await getReport(user, report);
  }
  return report;
}

export async function createGalleryLink(user, project, fields = {}) {
  return (await user.http.post(`/projects/${project.id}/gallery-links`, fields)).data;
}
