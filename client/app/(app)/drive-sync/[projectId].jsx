import { useLocalSearchParams } from "expo-router";

import { Screen } from "../../../components/app/Screen";
import { DestinationPicker } from "../../../components/drives/DestinationPicker";
import { useCreateDriveLink } from "../../../hooks/useDriveLinks";
import { useGoBack } from "../../../hooks/useGoBack";
import { useToast } from "../../../hooks/useToast";

/** Chooses where a project syncs to. With a `driveId` parameter, it changes the folder of that drive. */
export default function DriveSyncScreen() {
  const { projectId, driveId } = useLocalSearchParams();
  const createLink = useCreateDriveLink(projectId);
  const showToast = useToast();
  const goBack = useGoBack();

  function handleLinked(link) {
    showToast({ message: `Syncing to ${link.providerName}` });
    goBack();
  }

  return (
    <Screen>
      <DestinationPicker
        title="Drive sync"
        fixedDriveId={driveId}
        action={{
          label: "Sync to this folder",
          icon: "sync",
          hint: "Snapline adds a folder for the project here, with one for each day inside.",
          mutation: createLink,
          onSuccess: handleLinked,
        }}
      />
    </Screen>
  );
}
