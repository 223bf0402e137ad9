import { useRouter } from "expo-router";

import { useAreDrivesAvailable } from "../../hooks/drives/useDrives";
import { useProject } from "../../hooks/projects/useProjects";
import { hasPermission } from "../../utils/permissions";
import { ActionBarItem } from "../ui/ActionBar";

/** An item of the Report Viewer's action bar, for a report that has a PDF. */
export function ExportToDriveAction({ report }) {
  const router = useRouter();
  const { data: project } = useProject(report.projectId);
  if (!useAreDrivesAvailable() || !project || !hasPermission(project, "buildReports")) return null;
  return (
    <ActionBarItem
      icon="cloud-upload-outline"
      label="Export to drive"
      onPress={() => router.navigate(`/drive-export/${report.id}`)}
    />
  );
}
