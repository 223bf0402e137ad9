import { ApiError } from "../../api/ApiError";
import { movePhotos } from "../../api/photoBatches";
import { uploadPhoto } from "../../api/photos";
import { uploadVersion } from "../../api/versions";
import { isOriginal } from "../../utils/uploads/uploadRecords";

const VERSION_FIELD_NAMES = ["id", "kind", "sha256", "markupJson"];
const PHOTO_FIELD_NAMES = [
  "id",
  "projectId",
  "sha256",
  "capturedAt",
  "lat",
  "lng",
  "accuracyM",
  "headingDeg",
  "altitudeM",
  "isLocationMocked",
  "stampText",
  "caption",
  "tags",
];

const pickFields = (record, names) => Object.fromEntries(names.map((name) => [name, record[name]]));
const createFileError = (code, message) => Object.assign(new Error(message), { code });

/** Returns `sendRecord(record, transferOptions)`, which resolves once the server has echoed the record's sha256. */
export function createUploadSender({ adapters: { crypto, files }, http, uploadQueue }) {
  function getFilePart({ localPath }) {
    try {
      return files.getUploadPart(localPath);
    } catch (error) {
      throw createFileError("file_unreadable", error.message);
    }
  }

  function postRecord(record, transferOptions) {
    const filePart = getFilePart(record);
    if (!isOriginal(record)) {
      return uploadVersion(http, record.photoId, pickFields(record, VERSION_FIELD_NAMES), filePart, transferOptions);
    }
    const fields = { ...pickFields(record, PHOTO_FIELD_NAMES), sentAt: new Date().toISOString() };
    return uploadPhoto(http, fields, filePart, transferOptions);
  }

  /** Another attempt can succeed only if the bytes changed in transit, not in the file. */
  async function diagnoseSha256Mismatch(record, error) {
    const actualSha256 = await crypto.computeSha256(await files.readBytes(record.localPath));
    if (actualSha256 === record.sha256) return new ApiError({ code: error.code, detail: error.message });
    return createFileError("file_damaged", `local sha256 mismatch: expected=${record.sha256}, actual=${actualSha256}`);
  }

  /** An earlier attempt, whose response was lost, put the photo in the project that it had before the move. */
  async function completeMove(record) {
    try {
      await movePhotos(http, [record.id], record.projectId);
    } catch (error) {
      if (error.status !== 403 && error.status !== 404) throw error;
      // The user cannot take the server's copy out of that project, so the new project gets a copy of its own.
      await uploadQueue.replacePhotoId(record.id);
    }
  }

  return async function sendRecord(record, transferOptions) {
    const response = await postRecord(record, transferOptions).catch(async (error) => {
      throw error.code === "sha256_mismatch" ? await diagnoseSha256Mismatch(record, error) : error;
    });
    if (response?.sha256 !== record.sha256) {
      const detail = `sha256 mismatch: expected=${record.sha256}, actual=${response?.sha256}`;
      throw new ApiError({ code: "unexpected_response", detail });
    }
    if (isOriginal(record) && record.isMoved && response.projectId !== record.projectId) await completeMove(record);
  };
}
