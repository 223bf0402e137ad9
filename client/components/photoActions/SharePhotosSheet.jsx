import { SHARE_ERROR_MESSAGES, useSharePhotos } from "../../hooks/photos/useSharePhotos";
import { useFilteredRecords } from "../../hooks/uploads/useUploadRecords";
import { MAX_ARCHIVE_BYTES } from "../../services/photos/photoSharing";
import { formatBytes } from "../../utils/byteSizes";
import { getErrorMessage } from "../../utils/errorMessages";
import { applyVersion } from "../../utils/photos/versions";
import { formatCount } from "../../utils/text";
import { isOriginal, isPending } from "../../utils/uploads/uploadRecords";
import { GalleryLinkButton } from "../sharing/GalleryLinkButton";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ProgressBar } from "../ui/ProgressBar";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function ShareFiles({ photos: selectedPhotos, onShared }) {
  const pendingVersions = useFilteredRecords((record) => isPending(record) && !isOriginal(record));
  const photos = selectedPhotos.map((photo) =>
    applyVersion(
      photo,
      pendingVersions.findLast(({ photoId }) => photoId === photo.id),
    ),
  );
  const { mutation, progress } = useSharePhotos();
  const sizeBytes = photos.reduce((sum, photo) => sum + photo.sizeBytes, 0);
  const isArchive = photos.length > 1;

  if (sizeBytes > MAX_ARCHIVE_BYTES) {
    const message = `These photos come to ${formatBytes(sizeBytes)}. Select up to ${formatBytes(MAX_ARCHIVE_BYTES)} to send them as a file.`;
    return <Banner tone="warning" message={message} />;
  }
  return (
    <>
      <Text color="text-secondary">
        {isArchive ? "One ZIP file of the full-size photos" : "The full-size photo"}, {formatBytes(sizeBytes)}. Anyone
        who gets it can read the time and location in the stamp.
      </Text>
      {mutation.isPending && isArchive && <ProgressBar label="Collecting the photos" progress={progress} />}
      {mutation.error && <Banner message={getErrorMessage(mutation.error, SHARE_ERROR_MESSAGES)} />}
      <Button
        label={isArchive ? "Send ZIP file" : "Send photo"}
        icon="share-outline"
        isLoading={mutation.isPending}
        onPress={() => mutation.mutate(photos, { onSuccess: onShared })}
      />
    </>
  );
}

export function SharePhotosSheet({ isOpen, photos, onClose }) {
  return (
    <Sheet isOpen={isOpen} title={`Share ${formatCount(photos.length, "photo")}`} onClose={onClose}>
      <ShareFiles photos={photos} onShared={onClose} />
      <GalleryLinkButton photos={photos} />
    </Sheet>
  );
}
