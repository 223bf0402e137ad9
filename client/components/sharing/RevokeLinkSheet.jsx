import { useRevokeLink } from "../../hooks/useShareLinks";
import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { ConfirmSheet } from "../ui/ConfirmSheet";

/** `link` has the `kind` and `id` of a ShareLinkResponse. */
export function RevokeLinkSheet({ projectId, link, isOpen, onClose }) {
  const showToast = useToast();
  const { mutate: revokeLink, error, isPending } = useRevokeLink(projectId);

  function handleRevoked() {
    onClose();
    showToast({ message: "Link revoked" });
  }

  return (
    <ConfirmSheet
      isOpen={isOpen}
      title="Revoke this link?"
      message="It stops working at once for everyone who has it. Files that they already downloaded stay with them. Sharing again makes a new link."
      errorMessage={error && getErrorMessage(error, { link_not_found: "This link was already revoked." })}
      confirmLabel="Revoke link"
      isDestructive
      isLoading={isPending}
      onConfirm={() => revokeLink(link, { onSuccess: handleRevoked })}
      onClose={onClose}
    />
  );
}
