import { useState } from "react";
import { View } from "react-native";

import { InvitationCard } from "./InvitationCard";
import { useAcceptOwnInvitation, useDeclineOwnInvitation, useOwnInvitations } from "../../hooks/members/useInvitations";
import { getErrorMessage } from "../../utils/errorMessages";
import { INVITATION_ERROR_MESSAGES } from "../../utils/members/invitations";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { ButtonRow } from "../ui/ButtonRow";
import { ConfirmRequestSheet } from "../ui/ConfirmRequestSheet";

function OwnInvitation({ invitation }) {
  const accept = useAcceptOwnInvitation();
  const decline = useDeclineOwnInvitation();
  const [isDeclining, setIsDeclining] = useState(false);
  return (
    <InvitationCard invitation={invitation}>
      {accept.error && <Banner message={getErrorMessage(accept.error, INVITATION_ERROR_MESSAGES)} />}
      <ButtonRow className="-mb-1">
        <Button
          label="Decline"
          aria-label={`Decline ${invitation.projectName}`}
          variant="outline"
          isCompact
          onPress={() => setIsDeclining(true)}
        />
        <Button
          label="Join"
          aria-label={`Join ${invitation.projectName}`}
          isCompact
          isLoading={accept.isPending}
          onPress={() => accept.mutate(invitation.id)}
        />
      </ButtonRow>
      <ConfirmRequestSheet
        isOpen={isDeclining}
        title={`Decline ${invitation.projectName}?`}
        message="You’ll need a new invitation to join later."
        confirmLabel="Decline invitation"
        isDestructive
        errorMessages={INVITATION_ERROR_MESSAGES}
        onConfirm={() => decline.mutateAsync(invitation.id)}
        onClose={() => setIsDeclining(false)}
      />
    </InvitationCard>
  );
}

/** The open invitations to the user's verified email. */
export function OwnInvitations() {
  const invitations = useOwnInvitations().data;
  if (!invitations?.length) return null;
  return (
    <View className="w-full max-w-content gap-3 self-center px-4 pb-3">
      {invitations.map((invitation) => (
        <OwnInvitation key={invitation.id} invitation={invitation} />
      ))}
    </View>
  );
}
