import { useState } from "react";

import { useDeleteDriveLink } from "../../hooks/drives/useDriveLinks";
import { Button } from "../ui/Button";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

export function RemoveLinkButton({ link }) {
  const [isConfirming, setIsConfirming] = useState(false);
  const deleteLink = useDeleteDriveLink(link);
  return (
    <>
      <Button
        label="Remove"
        aria-label={`Remove ${link.providerName}`}
        variant="link"
        isCompact
        onPress={() => setIsConfirming(true)}
      />
      <ConfirmRequestSheet
        isOpen={isConfirming}
        title={`Stop syncing to ${link.providerName}?`}
        message="New photos from this project won’t be copied there. Files that are already in the drive stay there."
        confirmLabel="Yes, stop syncing"
        isDestructive
        onConfirm={deleteLink.mutateAsync}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
