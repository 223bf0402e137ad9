import { ConfirmedActionRow } from "./ConfirmedActionRow";
import { useDeleteProject } from "../../hooks/projects/useProjectSettings";
import { usePendingUploadNote } from "../../hooks/uploads/usePendingUploadNote";
import { formatCount } from "../../utils/text";

export function DeleteProjectRow({ project }) {
  const deleteProject = useDeleteProject(project);
  const pendingUploadNote = usePendingUploadNote(project.id);
  const lostContent =
    project.photoCount > 0 ? `${formatCount(project.photoCount, "photo")} and every report` : "access";
  return (
    <ConfirmedActionRow
      icon="trash-outline"
      label="Delete project"
      title={`Delete ${project.name}?`}
      message={`The whole team loses ${lostContent}, and shared links stop working. You can restore the project from Account for 30 days; after that it’s gone for good.${pendingUploadNote}`}
      confirmLabel="Yes, delete it"
      onConfirm={deleteProject.mutateAsync}
    />
  );
}
