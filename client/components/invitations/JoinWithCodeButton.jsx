import { useState } from "react";

import { useAcceptInvitationCode } from "../../hooks/members/useInvitations";
import { INVITATION_ERROR_MESSAGES, joinFormSchema, parseInvitationCode } from "../../utils/members/invitations";
import { Button } from "../ui/Button";
import { FormField } from "../ui/FormField";
import { FormSheet } from "../ui/FormSheet";

export function JoinWithCodeButton() {
  const accept = useAcceptInvitationCode();
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Button
        label="Join with a code"
        icon="key-outline"
        variant="link"
        isCompact
        className="mb-4 self-center px-4"
        onPress={() => setIsOpen(true)}
      />
      <FormSheet
        isOpen={isOpen}
        title="Join a project"
        subject="this code"
        initialValues={{ code: "" }}
        validationSchema={joinFormSchema}
        errorMessages={INVITATION_ERROR_MESSAGES}
        submitLabel="Join project"
        onSubmit={({ code }) => accept.mutateAsync(parseInvitationCode(code))}
        onClose={() => setIsOpen(false)}
      >
        <FormField
          name="code"
          label="Invitation code"
          icon="key-outline"
          placeholder="ABCDE-12345"
          hint="It’s in your invitation email. You can also paste the link."
          autoCapitalize="characters"
          autoCorrect={false}
          autoFocus
          shouldSubmitOnReturn
        />
      </FormSheet>
    </>
  );
}
