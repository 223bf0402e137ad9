import { isToday, parseISO, startOfDay } from "date-fns";

import { formatShortDate, getLocalDate, getLocalTime } from "../dates";
import { isVisibleEdit } from "./pendingEdits";
import { getBlockingErrorCode } from "./uploadFailures";
import { isAwaitingRetry, isOriginal, isPending, LOCAL_RETENTION_MS } from "./uploadRecords";

const VERSION_LABELS_BY_KIND = { markup: "Markup", edit: "Edit" };

/** "09:41" today and "6 Jan 09:41" on other days. */
export function formatUploadTime({ createdAt }) {
  const localDate = getLocalDate(createdAt);
  const time = getLocalTime(createdAt);
  return isToday(parseISO(localDate)) ? time : `${formatShortDate(localDate)} ${time}`;
}

/** The name of the project that an original goes to, or the kind of a version. */
export function getUploadName(record, projects = []) {
  if (!isOriginal(record)) return VERSION_LABELS_BY_KIND[record.kind];
  return projects.find(({ id }) => id === record.projectId)?.name ?? record.projectName;
}

/** The `icon` and `name` of an edit, and the `text` that the user entered. */
export function describeEdit({ type, fields }) {
  if (type === "createProject") return { icon: "business-outline", name: "New project", text: fields.name };
  if (type === "updateProject") return { icon: "location-outline", name: "Site centre", text: "Set from the camera" };
  if (fields.tags) return { icon: "pricetag-outline", name: "Tags", text: fields.tags.join(", ") || "Removed" };
  return { icon: "text-outline", name: "Caption", text: fields.caption ?? "Removed" };
}

/** Sorts records and edits into rows, newest first. A row has a `record` or an `edit`, and its `errorCode`. */
export function groupUploadRows(records, edits, nowMs) {
  const refusedEdits = edits.filter((edit) => edit.errorCode);
  const toRecordRow = (record) => ({ key: record.id, record, errorCode: getBlockingErrorCode(record, refusedEdits) });
  const toEditRow = (edit) => ({ key: `edit/${edit.id}`, edit, errorCode: edit.errorCode });
  const dayStartMs = startOfDay(nowMs).getTime();
  const isUploading = (row) => row.record?.state === "uploading";

  const pendingRows = [
    ...records.filter(isPending).map(toRecordRow),
    ...edits.filter(isVisibleEdit).map(toEditRow),
  ].reverse();
  return {
    failedRows: pendingRows.filter((row) => row.errorCode),
    uploadingRows: pendingRows.filter(isUploading),
    waitingRows: pendingRows.filter((row) => !row.errorCode && !isUploading(row)),
    uploadedRows: records
      .filter((record) => !isPending(record) && record.uploadedAtMs >= dayStartMs)
      .map(toRecordRow)
      .reverse(),
  };
}

function formatRetentionNote({ uploadedAtMs }) {
  return `On this phone until ${formatShortDate(new Date(uploadedAtMs + LOCAL_RETENTION_MS).toISOString())}`;
}

/** Flattens the result of groupUploadRows to list items: a header for each group that has rows, then its rows. */
export function buildUploadListItems({ failedRows, uploadingRows, waitingRows, uploadedRows }) {
  const hasBackoff = waitingRows.some(({ record }) => record && isAwaitingRetry(record));
  const sections = [
    { title: "Needs attention", rows: failedRows, retryLabel: failedRows.length > 1 && "Retry all" },
    { title: "Uploading", rows: uploadingRows },
    { title: "Waiting", rows: waitingRows, retryLabel: hasBackoff && "Try now" },
    {
      title: "Uploaded today",
      rows: uploadedRows,
      note: uploadedRows[0] && formatRetentionNote(uploadedRows[0].record),
    },
  ];
  return sections
    .filter(({ rows }) => rows.length > 0)
    .flatMap(({ rows, ...header }) => [
      { type: "header", key: header.title, ...header },
      ...rows.map((row, index) => ({
        ...row,
        type: row.record ? "record" : "edit",
        isFirst: index === 0,
        isLast: index === rows.length - 1,
      })),
    ]);
}
