import { useLocalSearchParams } from "expo-router";

import { OfflineBanner } from "../../components/app/OfflineBanner";
import { Screen } from "../../components/app/Screen";
import { ScreenHeader } from "../../components/app/ScreenHeader";
import { ExportPanel } from "../../components/exports/ExportPanel";
import { useProject } from "../../hooks/projects/useProjects";

export default function ExportScreen() {
  const { projectId = null } = useLocalSearchParams();
  const project = useProject(projectId).data;
  return (
    <Screen>
      <ScreenHeader title={projectId ? "Export project" : "Export my data"} subtitle={project?.name} />
      <OfflineBanner message="You’re offline. Exporting needs a connection." />
      <ExportPanel projectId={projectId} />
    </Screen>
  );
}
