import { Screen } from "../../../../../components/app/Screen";
import { ScreenHeader } from "../../../../../components/app/ScreenHeader";
import { GallerySkeleton } from "../../../../../components/gallery/GallerySkeleton";
import { ProjectLoader } from "../../../../../components/projects/ProjectLoader";
import { PhotoSearch } from "../../../../../components/search/PhotoSearch";

export default function ProjectSearchScreen() {
  return (
    <Screen hasTabBar>
      <ProjectLoader title="Search" skeleton={<GallerySkeleton />}>
        {(project) => (
          <>
            <ScreenHeader title="Search" subtitle={project.name} />
            <PhotoSearch projectId={project.id} autoFocus />
          </>
        )}
      </ProjectLoader>
    </Screen>
  );
}
