import { createReport, generateReportPdf, listUnavailablePhotoIds, updateReport } from "../api/reports";

const PHOTO_CHECK_BATCH_SIZE = 100;

async function saveReport(http, { id, projectId, title, pageSize, items }) {
  const body = { title, pageSize, items: items.map(({ key: _key, ...item }) => item) };
  const isCreated = await createReport(http, projectId, { id, ...body });
  if (!isCreated) await updateReport(http, id, body);
  return id;
}

/** Saves `draft` as a report and requests its PDF. If a teammate deleted the edited report, it becomes a new one. */
export async function submitDraft({ http, crypto }, draft) {
  const reportId = await saveReport(http, draft).catch((error) => {
    if (error.code !== "report_deleted") throw error;
    return saveReport(http, { ...draft, id: crypto.generateUuid() });
  });
  return generateReportPdf(http, reportId);
}

/** Resolves to the ids of the draft's photos that were deleted or moved to another project. */
export async function findUnavailablePhotoIds(http, { projectId, items }) {
  const unavailableIds = [];
  for (let start = 0; start < items.length; start += PHOTO_CHECK_BATCH_SIZE) {
    const photoIds = items.slice(start, start + PHOTO_CHECK_BATCH_SIZE).map((item) => item.photoId);
    unavailableIds.push(...(await listUnavailablePhotoIds(http, projectId, photoIds)));
  }
  return unavailableIds;
}
