import { useProjectSummary } from "../../hooks/projects/useProjectSummary";
import { formatCount, joinDetails } from "../../utils/text";
import { ScreenHeader } from "../app/ScreenHeader";
import { ProjectSettingsButton } from "../projectSettings/ProjectSettingsButton";
import { ProjectSearchButton } from "../search/ProjectSearchButton";

export function ProjectHeader({ project }) {
  const { photoCount } = useProjectSummary(project);
  return (
    <ScreenHeader title={project.name} subtitle={joinDetails(formatCount(photoCount, "photo"), project.address)}>
      <ProjectSearchButton project={project} />
      <ProjectSettingsButton project={project} />
    </ScreenHeader>
  );
}
