import { useState } from "react";

import { findSiteProject } from "../../utils/projects/projectSites";
import { usePreference } from "../usePreference";

/**
 * The project that the next photo goes to: the user's choice, else the site that contains `position`, else
 * `recentProjectId`, else the last one used.
 */
export function useCaptureProject({ projects, position, initialProjectId, recentProjectId }) {
  const [lastProjectId] = usePreference("lastProjectId");
  const [selectedProjectId, selectProject] = useState(initialProjectId);
  const findProject = (projectId) => projects.find(({ id }) => id === projectId);

  const project =
    findProject(selectedProjectId) ??
    findSiteProject(projects, position) ??
    findProject(recentProjectId) ??
    findProject(lastProjectId) ??
    projects[0];
  return { project, selectProject };
}
