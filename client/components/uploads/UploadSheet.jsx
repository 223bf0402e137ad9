import { useState } from "react";

import { FailureReason } from "./FailureReason";
import { useDiscardUpload, useRetryUploads, useShareUpload } from "../../hooks/uploads/useUploadActions";
import { useFilteredRecords, useUploadRecord } from "../../hooks/uploads/useUploadRecords";
import { useToast } from "../../hooks/useToast";
import { formatCount } from "../../utils/text";
import { isOriginal, isPending } from "../../utils/uploads/uploadRecords";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { MovePhotosSheet } from "../photoActions/MovePhotosSheet";
import { Banner } from "../ui/Banner";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";
import { Sheet } from "../ui/Sheet";

/** Why a record did not upload, and the actions that resolve it. */
export function UploadSheet({ record, errorCode, isOpen, onClose }) {
  const showToast = useToast();
  const retryUploads = useRetryUploads();
  const shareUpload = useShareUpload();
  const discardUpload = useDiscardUpload();
  const [nextSheetName, setNextSheetName] = useState(null);
  const [movedRecords, setMovedRecords] = useState([]);
  const projectRecords = useFilteredRecords(
    (item) => item.projectId === record.projectId && isOriginal(item) && isPending(item),
  );
  // An automatic retry can succeed while a sheet is open. Delete would then remove the photo from the project.
  const isUploaded = useUploadRecord(record.id)?.state === "uploaded";
  const closeNextSheet = () => setNextSheetName(null);
  const noun = isOriginal(record) ? "photo" : "version";

  function openNextSheet(name) {
    onClose();
    setNextSheetName(name);
  }

  function handleMove(records) {
    setMovedRecords(records);
    openNextSheet("move");
  }

  function handleRetry() {
    onClose();
    retryUploads(record);
  }

  function handleDiscarded() {
    closeNextSheet();
    showToast({ message: "Deleted from this phone" });
  }

  return (
    <>
      <Sheet isOpen={isOpen && !isUploaded} title={`This ${noun} didn’t upload`} onClose={onClose}>
        <PhotoThumbnail photo={record} versionId={record.id} className="h-36 rounded-lg" />
        <FailureReason errorCode={errorCode} onCloseSheet={onClose} />
        {shareUpload.isError && shareUpload.variables.id === record.id && (
          <Banner message="The file couldn’t be shared." />
        )}
        <RowGroup>
          <SettingsRow icon="refresh" label="Retry now" onPress={handleRetry} />
          {isOriginal(record) && (
            <SettingsRow
              icon="folder-open-outline"
              label="Move to another project"
              onPress={() => handleMove([record])}
            />
          )}
          {isOriginal(record) && projectRecords.length > 1 && (
            <SettingsRow
              icon="albums-outline"
              label={`Move all ${formatCount(projectRecords.length, "photo")}`}
              description="Everything waiting for this project"
              onPress={() => handleMove(projectRecords)}
            />
          )}
          <SettingsRow
            icon="share-outline"
            label="Share the file"
            onPress={() => !shareUpload.isPending && shareUpload.mutate(record)}
          />
          <SettingsRow icon="trash-outline" label="Delete from this phone" onPress={() => openNextSheet("delete")} />
        </RowGroup>
      </Sheet>
      <MovePhotosSheet
        isOpen={nextSheetName === "move"}
        photos={movedRecords}
        onMoved={onClose}
        onClose={closeNextSheet}
      />
      <ConfirmSheet
        isOpen={nextSheetName === "delete" && !isUploaded}
        title={`Delete this ${noun}?`}
        message="This phone has the only copy, so it can’t be brought back."
        errorMessage={discardUpload.isError ? "It couldn’t be deleted. Try again." : null}
        confirmLabel={`Delete ${noun}`}
        isDestructive
        isLoading={discardUpload.isPending}
        onConfirm={() => discardUpload.mutate(record, { onSuccess: handleDiscarded })}
        onClose={closeNextSheet}
      />
    </>
  );
}
