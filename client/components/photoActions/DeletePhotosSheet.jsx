import { useRestorePhotos } from "../../hooks/photos/useDeletedPhotos";
import { usePhotoPermissions } from "../../hooks/photos/usePhotoPermissions";
import { useUserServices } from "../../hooks/useSession";
import { useToast } from "../../hooks/useToast";
import { deletePhotos } from "../../services/photos/photoActions";
import { formatCount, formatNumber } from "../../utils/text";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

const ERROR_MESSAGES = {
  network_error: "Deleting uploaded photos needs a connection. Try again when you have signal.",
};

function formatConsequence(photos) {
  const pendingCount = photos.filter((photo) => photo.state !== "uploaded").length;
  if (photos.length === 1) {
    return pendingCount > 0
      ? "It hasn’t uploaded, so this phone has the only copy. It will be gone for good."
      : "It goes to Recently Deleted, where an Admin or the Owner can restore it for 30 days.";
  }
  const restoreText = "go to Recently Deleted, where an Admin or the Owner can restore them for 30 days.";
  if (pendingCount === 0) return `They ${restoreText}`;
  if (pendingCount === photos.length)
    return "They haven’t uploaded, so this phone has the only copies. They will be gone for good.";
  return `This phone has the only copy of ${formatNumber(pendingCount)} of them, which will be gone for good. The uploaded ones ${restoreText}`;
}

export function DeletePhotosSheet({ isOpen, photos, onDeleted, onClose }) {
  const services = useUserServices();
  const showToast = useToast();
  const { canRestore } = usePhotoPermissions();
  const restoration = useRestorePhotos();

  async function handleDelete() {
    await deletePhotos(services, photos);
    onDeleted();
    showToast({
      message: `${formatCount(photos.length, "photo")} deleted`,
      action: photos.every(canRestore) ? { label: "Undo", onPress: () => restoration.mutate(photos) } : undefined,
    });
  }

  return (
    <ConfirmRequestSheet
      isOpen={isOpen}
      title={photos.length === 1 ? "Delete this photo?" : `Delete ${formatCount(photos.length, "photo")}?`}
      message={formatConsequence(photos)}
      errorMessages={ERROR_MESSAGES}
      confirmLabel={photos.length === 1 ? "Delete photo" : "Delete photos"}
      isDestructive
      onConfirm={handleDelete}
      onClose={onClose}
    />
  );
}
