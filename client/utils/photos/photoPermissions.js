import { hasPermission } from "../permissions";

/** A pending photo is its author's to delete or move, even after the author has left `project`. */
export function canDeletePhoto(photo, project, user) {
  if (photo.state !== "uploaded") return true;
  return (
    Boolean(project) && hasPermission(project, photo.uploaderId === user.id ? "deleteOwnPhotos" : "deleteAnyPhoto")
  );
}

/** Only a project's Owner moves its uploaded photos to a project that has a different owner. */
export function listMoveDestinations(photos, projects) {
  const sourceIds = new Set(photos.filter((photo) => photo.state === "uploaded").map((photo) => photo.projectId));
  const restrictedSources = projects.filter(({ id, role }) => sourceIds.has(id) && role !== "owner");
  const destinations = projects.filter(
    (project) =>
      hasPermission(project, "capture") &&
      !(project.isPending && sourceIds.size > 0) &&
      photos.some((photo) => photo.projectId !== project.id) &&
      restrictedSources.every((source) => source.ownerId === project.ownerId),
  );
  // The order of `projects` changes with each upload.
  return destinations.sort((a, b) => a.name.localeCompare(b.name));
}
