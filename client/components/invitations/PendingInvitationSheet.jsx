import { View } from "react-native";

import { InvitationCard } from "./InvitationCard";
import {
  useAcceptInvitationCode,
  useInvitationPreview,
  usePendingInvitation,
} from "../../hooks/members/useInvitations";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { useLastPresentValue } from "../../hooks/useLastPresentValue";
import { getErrorMessage } from "../../utils/errorMessages";
import { INVITATION_ERROR_MESSAGES } from "../../utils/members/invitations";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { InlineQueryFallback } from "../ui/InlineQueryFallback";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function InvitationOffer({ code, onClose }) {
  const { email } = useCurrentUser();
  const query = useInvitationPreview(code);
  const accept = useAcceptInvitationCode();

  if (query.error && !query.error.isTransient)
    return (
      <>
        <Banner tone="warning" message={getErrorMessage(query.error, INVITATION_ERROR_MESSAGES)} />
        <Button label="OK" variant="secondary" onPress={onClose} />
      </>
    );
  if (!query.data) return <InlineQueryFallback query={query} subject="the invitation" />;
  return (
    <>
      <InvitationCard invitation={query.data} />
      <Text color="text-secondary">You’ll join with the account {email}.</Text>
      {accept.error && <Banner message={getErrorMessage(accept.error, INVITATION_ERROR_MESSAGES)} />}
      <View className="gap-2">
        <Button
          label="Join project"
          isLoading={accept.isPending}
          onPress={() => accept.mutate(code, { onSuccess: onClose })}
        />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </View>
    </>
  );
}

/** Offers the signed-in user the invitation whose link opened the app. */
export function PendingInvitationSheet() {
  const { code: pendingCode, setCode } = usePendingInvitation();
  const code = useLastPresentValue(pendingCode);
  const handleClose = () => setCode(null);
  return (
    <Sheet isOpen={pendingCode !== null} title="Your invitation" onClose={handleClose}>
      <InvitationOffer key={code} code={code} onClose={handleClose} />
    </Sheet>
  );
}
