import { useSetCurrentVersion } from "../../hooks/editor/useVersions";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { isPending } from "../../utils/uploads/uploadRecords";
import { Button } from "../ui/Button";

const ERROR_MESSAGES = { network_error: "Changing the current version needs a connection." };

/** Absent for a Viewer, and for the version that is current. */
export function MakeCurrentButton({ version, versionView: { versions, currentPhoto }, ...buttonProps }) {
  const showToast = useToast();
  const mutation = useSetCurrentVersion(currentPhoto.id);
  if (!currentPhoto.canEdit || version.id === currentPhoto.currentVersionId) return null;

  async function handlePress() {
    // A pending version becomes current when it uploads, which would undo this choice.
    const pendingVersion = versions.findLast(isPending);
    if (pendingVersion) {
      const message = `${pendingVersion.label} hasn’t uploaded yet. Wait for it, or discard it under Versions.`;
      showToast({ message, isError: true });
      return;
    }
    try {
      await mutation.mutateAsync(version.id);
      showToast({ message: `${version.label} is now the current version` });
    } catch (error) {
      showToast({ message: getErrorMessage(error, ERROR_MESSAGES), isError: true });
    }
  }

  return <Button label="Make current" isLoading={mutation.isPending} onPress={handlePress} {...buttonProps} />;
}
