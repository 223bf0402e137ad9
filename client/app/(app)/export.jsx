import { useLocalSearchParams } from "expo-router";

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
      <ExportPanel projectId={projectId} />
    </Screen>
  );
}
