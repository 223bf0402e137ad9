import { useState } from "react";
import { useStore } from "zustand";

import { useUserServices } from "./useSession";
import { findSiteProject } from "../utils/projectSites";

/**
 * The project that the next photo goes to: the user's choice, else the site that contains `position`, else the project
 * from which the camera was opened, else the last one used.
 */
export function useCaptureProject({ projects, position, initialProjectId, viewedProjectId }) {
  const lastProjectId = useStore(useUserServices().preferencesStore, (state) => state.lastProjectId);
  const [selectedProjectId, selectProject] = useState(initialProjectId);
  const findProject = (projectId) => projects.find(({ id }) => id === projectId);

  const project =
    findProject(selectedProjectId) ??
    findSiteProject(projects, position) ??
    findProject(viewedProjectId) ??
    findProject(lastProjectId) ??
    projects[0];
  return { project, selectProject };
}
