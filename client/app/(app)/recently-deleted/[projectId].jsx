import { Screen } from "../../../components/app/Screen";
import { DELETED_PHOTOS_SKELETON, RecentlyDeleted } from "../../../components/deletedPhotos/RecentlyDeleted";
import { ProjectLoader } from "../../../components/projects/ProjectLoader";

export default function RecentlyDeletedScreen() {
  return (
    <Screen>
      <ProjectLoader title="Recently Deleted" skeleton={DELETED_PHOTOS_SKELETON}>
        {(project) => <RecentlyDeleted project={project} />}
      </ProjectLoader>
    </Screen>
  );
}
