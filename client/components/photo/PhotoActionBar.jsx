import { useProject } from "../../hooks/useProjects";
import { hasPermission } from "../../utils/permissions";
import { ActionBar } from "../ui/ActionBar";

/** The bottom bar of Photo Detail. `children` are ActionBarItems. A Viewer has no bar. */
export function PhotoActionBar({ photo, children }) {
  const project = useProject(photo.projectId).data;
  if (!project || !hasPermission(project, "editPhotos")) return null;
  return <ActionBar>{children}</ActionBar>;
}
