import { ConfirmedActionRow } from "./ConfirmedActionRow";
import { useLeaveProject } from "../../hooks/projects/useProjectSettings";
import { usePendingUploadNote } from "../../hooks/uploads/usePendingUploadNote";

export function LeaveProjectRow({ project }) {
  const leaveProject = useLeaveProject(project);
  const pendingUploadNote = usePendingUploadNote(project.id);
  const adminNote =
    project.role === "admin" ? " Your open invitations and your links to the whole project stop working." : "";
  return (
    <ConfirmedActionRow
      icon="exit-outline"
      label="Leave project"
      title={`Leave ${project.name}?`}
      message={`You’ll need a new invitation to come back. The photos you uploaded stay with the team.${adminNote}${pendingUploadNote}`}
      confirmLabel="Yes, leave"
      onConfirm={leaveProject.mutateAsync}
    />
  );
}
