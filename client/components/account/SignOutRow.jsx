import { useState } from "react";

import { usePendingEditCount } from "../../hooks/uploads/usePendingEdits";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { useSession } from "../../hooks/useSession";
import { formatCount } from "../../utils/text";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { SettingsRow } from "../ui/SettingsRow";

export function SignOutRow() {
  const session = useSession();
  const photoCount = usePendingUploadCount();
  const editCount = usePendingEditCount();
  const pendingCount = photoCount + editCount;
  const pendingItems = [photoCount && formatCount(photoCount, "photo"), editCount && formatCount(editCount, "change")];
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    pendingCount > 0
      ? `This phone has the only copy of ${pendingItems.filter(Boolean).join(" and ")}. Uploading stops until you sign in here again.`
      : "Your photos are all uploaded. You’ll need a connection to sign in again.";

  return (
    <>
      <SettingsRow icon="log-out-outline" label="Sign out" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Sign out?"
        message={message}
        confirmLabel={pendingCount > 0 ? "Sign out anyway" : "Yes, sign out"}
        isDestructive={pendingCount > 0}
        onConfirm={session.signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
