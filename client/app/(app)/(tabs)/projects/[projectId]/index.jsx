import { OfflineBanner } from "../../../../../components/app/OfflineBanner";
import { Screen } from "../../../../../components/app/Screen";
import { GallerySkeleton } from "../../../../../components/gallery/GallerySkeleton";
import { ProjectGallery } from "../../../../../components/gallery/ProjectGallery";
import { ProjectHeader } from "../../../../../components/projects/ProjectHeader";
import { ProjectLoader } from "../../../../../components/projects/ProjectLoader";

export default function ProjectScreen() {
  return (
    <Screen hasTabBar>
      <ProjectLoader title="Project" skeleton={<GallerySkeleton />}>
        {(project) => (
          <>
            <ProjectHeader project={project} />
            <OfflineBanner />
            <ProjectGallery project={project} />
          </>
        )}
      </ProjectLoader>
    </Screen>
  );
}
