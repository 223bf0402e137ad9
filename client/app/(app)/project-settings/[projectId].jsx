import { Screen } from "../../../components/app/Screen";
import { ProjectLoader } from "../../../components/projects/ProjectLoader";
import { ProjectSettings } from "../../../components/projectSettings/ProjectSettings";
import { RowsSkeleton } from "../../../components/ui/RowsSkeleton";

export default function ProjectSettingsScreen() {
  return (
    <Screen>
      <ProjectLoader title="Project settings" skeleton={<RowsSkeleton label="Loading the settings" />}>
        {(project) => <ProjectSettings project={project} />}
      </ProjectLoader>
    </Screen>
  );
}
