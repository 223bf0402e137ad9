import { useState } from "react";

import { useSession } from "../../hooks/useSession";
import { usePendingUploadCount } from "../../hooks/useUploadRecords";
import { formatCount } from "../../utils/text";
import { ConfirmSheet } from "../ui/ConfirmSheet";
import { SettingsRow } from "../ui/SettingsRow";

export function SignOutRow() {
  const session = useSession();
  const pendingCount = usePendingUploadCount();
  const [isConfirming, setIsConfirming] = useState(false);
  const message =
    pendingCount > 0
      ? `This phone has the only copy of ${formatCount(pendingCount, "photo")}. Uploading stops until you sign in here again.`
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
