import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { formatCount, joinDetails } from "../../utils/text";
import { ScreenHeader } from "../app/ScreenHeader";
import { ProjectSettingsButton } from "../projectSettings/ProjectSettingsButton";
import { ProjectSearchButton } from "../search/ProjectSearchButton";

export function ProjectHeader({ project }) {
  const photoCount = project.photoCount + usePendingUploadCount(project.id);
  return (
    <ScreenHeader title={project.name} subtitle={joinDetails(project.address, formatCount(photoCount, "photo"))}>
      <ProjectSearchButton project={project} />
      <ProjectSettingsButton project={project} />
    </ScreenHeader>
  );
}
