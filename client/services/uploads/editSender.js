import { ApiError } from "../../api/ApiError";
import { deletePhoto, updatePhoto } from "../../api/photos";
import { createProject, updateProject } from "../../api/projects";
import { invalidateProject, updateCachedPhoto, updateCachedProject } from "../cache/queryCache";

// How long after it was aborted an upload can still be committed by the server.
const LATE_UPLOAD_WINDOW_MS = 10 * 60_000;

/** Returns `sendEdit(edit)`, which makes the edit's request and puts the result in the query cache. */
export function createEditSender({ http, queryClient }) {
  const sendFunctionsByType = {
    async createProject({ fields }) {
      await updateCachedProject(queryClient, await createProject(http, fields));
    },

    async updateProject({ subjectId, fields }) {
      await updateCachedProject(queryClient, await updateProject(http, subjectId, fields));
    },

    async updatePhoto({ subjectId, fields }) {
      const photo = await updatePhoto(http, subjectId, fields);
      updateCachedPhoto(queryClient, photo);
      // Tag suggestions, filters and the daily log depend on tags.
      if (fields.tags) invalidateProject(queryClient, photo.projectId);
    },

    async deletePhoto({ subjectId, createdAtMs }) {
      try {
        await deletePhoto(http, subjectId);
      } catch (error) {
        if (error.isTransient) throw error;
        if (error.status === 404 && Date.now() - createdAtMs < LATE_UPLOAD_WINDOW_MS) {
          throw new ApiError({ code: "upload_not_settled", detail: `photo may still arrive: id=${subjectId}` });
        }
      }
    },
  };

  return (edit) => sendFunctionsByType[edit.type](edit);
}
