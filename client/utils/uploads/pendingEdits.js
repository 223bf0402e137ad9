// Shows the edits that the server has not accepted yet on top of the server's data.

// What works without the server. The server lists the Owner's other permissions once it has the project.
const PENDING_PROJECT_PERMISSIONS = ["view", "capture", "editPhotos", "deleteOwnPhotos"];

/** Gives a createProject edit the fields of a ProjectResponse. */
function toPendingProject({ fields, createdAtMs }, userId) {
  const createdAt = new Date(createdAtMs).toISOString();
  return {
    ...fields,
    ownerId: userId,
    createdAt,
    lastActivityAt: createdAt,
    photoCount: 0,
    coverPhoto: null,
    role: "owner",
    permissions: PENDING_PROJECT_PERMISSIONS,
    isPending: true,
  };
}

/** Returns a project or a photo with its updates applied, except those that the server has refused. */
export function applyPendingUpdates(subject, edits) {
  return edits
    .filter(({ type, subjectId, errorCode }) => subjectId === subject.id && type.startsWith("update") && !errorCode)
    .reduce((updatedSubject, { fields }) => ({ ...updatedSubject, ...fields }), subject);
}

/** A project that the server has refused stays in the list, because it may hold photos. */
export function applyProjectEdits(projects, edits, userId) {
  const pendingProjects = edits
    .filter(({ type, subjectId }) => type === "createProject" && !projects.some(({ id }) => id === subjectId))
    .map((edit) => toPendingProject(edit, userId));
  return [...pendingProjects.reverse(), ...projects].map((project) => applyPendingUpdates(project, edits));
}

/** The deletion of a pending photo is complete as far as the user can tell. */
export const isVisibleEdit = (edit) => edit.type !== "deletePhoto";
