import { Screen } from "../../../../../components/app/Screen";
import { GallerySkeleton } from "../../../../../components/gallery/GallerySkeleton";
import { GalleryViewProvider } from "../../../../../components/gallery/GalleryViewProvider";
import { ProjectHeader } from "../../../../../components/projects/ProjectHeader";
import { ProjectLoader } from "../../../../../components/projects/ProjectLoader";
import { ProjectTabs } from "../../../../../components/projects/ProjectTabs";

export default function ProjectScreen() {
  return (
    <Screen hasTabBar>
      <ProjectLoader title="Project" skeleton={<GallerySkeleton />}>
        {(project) => (
          <GalleryViewProvider key={project.id} projectId={project.id}>
            <ProjectHeader project={project} />
            <ProjectTabs project={project} />
          </GalleryViewProvider>
        )}
      </ProjectLoader>
    </Screen>
  );
}
