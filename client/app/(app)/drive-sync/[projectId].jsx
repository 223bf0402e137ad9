import { useLocalSearchParams } from "expo-router";

import { Screen } from "../../../components/app/Screen";
import { DriveRowsSkeleton } from "../../../components/drives/DriveRowsSkeleton";
import { SyncDestinationPicker } from "../../../components/drives/SyncDestinationPicker";
import { ProjectLoader } from "../../../components/projects/ProjectLoader";

export default function DriveSyncScreen() {
  const { driveId } = useLocalSearchParams();
  return (
    <Screen>
      <ProjectLoader title="Drive sync" skeleton={<DriveRowsSkeleton label="Loading drives" />}>
        {(project) => <SyncDestinationPicker project={project} driveId={driveId} />}
      </ProjectLoader>
    </Screen>
  );
}
