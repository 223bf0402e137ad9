import { DestinationPicker } from "./DestinationPicker";
import { useCreateDriveLink, useDriveLinks } from "../../hooks/drives/useDriveLinks";
import { useGoBack } from "../../hooks/useGoBack";
import { useToast } from "../../hooks/useToast";

/** Chooses where `project` syncs to. With `driveId`, it changes the folder of that drive. */
export function SyncDestinationPicker({ project, driveId }) {
  const { data: links } = useDriveLinks(project);
  const createLink = useCreateDriveLink(project.id);
  const showToast = useToast();
  const goBack = useGoBack();

  function getHint(destination) {
    const replacedLink = links?.find(
      (link) => link.driveId === destination.driveId && link.folderRef !== destination.folderRef,
    );
    return replacedLink
      ? `Every photo will be copied here instead of “${replacedLink.folderName}”. The files there stay.`
      : "Snapline adds a folder for the project here, with one for each day inside.";
  }

  function handleLinked(link) {
    showToast({ message: `Syncing to ${link.providerName}` });
    goBack();
  }

  return (
    <DestinationPicker
      title="Drive sync"
      fixedDriveId={driveId}
      action={{ label: "Sync to this folder", icon: "sync", getHint, mutation: createLink, onSuccess: handleLinked }}
    />
  );
}
