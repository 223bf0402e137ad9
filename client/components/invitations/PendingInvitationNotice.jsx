import { InvitationCard } from "./InvitationCard";
import { useInvitationPreview, usePendingInvitation } from "../../hooks/members/useInvitations";
import { getErrorMessage } from "../../utils/errorMessages";
import { INVITATION_ERROR_MESSAGES } from "../../utils/members/invitations";
import { Banner } from "../ui/Banner";

/** Shows a signed-out user the invitation whose link opened the app. */
export function PendingInvitationNotice() {
  const { code, setCode } = usePendingInvitation();
  const { data: invitation, error } = useInvitationPreview(code);
  if (invitation) return <InvitationCard invitation={invitation} />;
  if (!error || error.isTransient) return null;
  return (
    <Banner
      tone="warning"
      message={getErrorMessage(error, INVITATION_ERROR_MESSAGES)}
      action={{ label: "OK", onPress: () => setCode(null) }}
    />
  );
}
