import { useRevokeLink } from "../../hooks/reports/useShareLinks";
import { useToast } from "../../hooks/useToast";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

/** `link` has the `kind` and `id` of a ShareLinkResponse. */
export function RevokeLinkSheet({ projectId, link, isOpen, onClose }) {
  const showToast = useToast();
  const { mutateAsync: revokeLink } = useRevokeLink(projectId);

  async function handleConfirm() {
    await revokeLink(link);
    showToast({ message: "Link revoked" });
  }

  return (
    <ConfirmRequestSheet
      isOpen={isOpen}
      title="Revoke this link?"
      message="It stops working at once for everyone who has it. Files that they already downloaded stay with them. Sharing again makes a new link."
      errorMessages={{ link_not_found: "This link was already revoked." }}
      confirmLabel="Revoke link"
      isDestructive
      onConfirm={handleConfirm}
      onClose={onClose}
    />
  );
}
