import { useState } from "react";

import { useDeleteDriveLink } from "../../hooks/useDriveLinks";
import { getErrorMessage } from "../../utils/errorMessages";
import { Button } from "../ui/Button";
import { ConfirmSheet } from "../ui/ConfirmSheet";

export function RemoveLinkButton({ link }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteLink = useDeleteDriveLink(link);
  const closeSheet = () => setIsConfirming(false);
  return (
    <>
      <Button
        label="Remove"
        aria-label={`Remove ${link.providerName}`}
        variant="link"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmSheet
        isOpen={isConfirming}
        title={`Stop syncing to ${link.providerName}?`}
        message="New photos from this project won’t be copied there. Files that are already in the drive stay."
        errorMessage={deleteLink.error && getErrorMessage(deleteLink.error)}
        confirmLabel="Yes, remove"
        isDestructive
        isLoading={deleteLink.isPending}
        onConfirm={() => deleteLink.mutate(undefined, { onSuccess: closeSheet })}
        onClose={closeSheet}
      />
    </>
  );
}
