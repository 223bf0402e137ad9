import { Screen } from "../../../components/app/Screen";
import { ProjectLoader } from "../../../components/projects/ProjectLoader";
import { ProjectSettings } from "../../../components/projectSettings/ProjectSettings";
import { Skeleton, SkeletonBlock } from "../../../components/ui/Skeleton";

const SETTINGS_SKELETON = (
  <Skeleton label="Loading the settings" className="w-full max-w-content gap-4 self-center px-4 pt-2">
    <SkeletonBlock className="h-60" />
    <SkeletonBlock className="h-28" />
  </Skeleton>
);

export default function ProjectSettingsScreen() {
  return (
    <Screen>
      <ProjectLoader title="Project settings" skeleton={SETTINGS_SKELETON}>
        {(project) => <ProjectSettings project={project} />}
      </ProjectLoader>
    </Screen>
  );
}
