import { hasPermission } from "../../utils/permissions";
import { canDeletePhoto } from "../../utils/photos/photoPermissions";
import { useProjects } from "../projects/useProjects";
import { useCurrentUser } from "../useCurrentUser";

/** Tests of what the user may do with a photo from any project. */
export function usePhotoPermissions() {
  const user = useCurrentUser();
  const projects = useProjects().data ?? [];
  const findProject = (photo) => projects.find(({ id }) => id === photo.projectId);
  return {
    canDelete: (photo) => canDeletePhoto(photo, findProject(photo), user),
    canRestore: (photo) =>
      photo.state === "uploaded" && Boolean(findProject(photo)) && hasPermission(findProject(photo), "deleteAnyPhoto"),
  };
}
