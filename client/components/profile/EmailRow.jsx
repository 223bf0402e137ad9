import { useState } from "react";

import { useSendVerificationMail, useVerifyEmail } from "../../hooks/account/useProfile";
import { useToast } from "../../hooks/useToast";
import { MAILED_CODE_ERROR_MESSAGES, verificationSchema } from "../../utils/auth/authSchemas";
import { MailedCodeField } from "../auth/MailedCodeField";
import { Badge } from "../ui/Badge";
import { FormSheet } from "../ui/FormSheet";
import { SettingsRow } from "../ui/SettingsRow";
import { Text } from "../ui/Text";

/** `isEmailVerified` is undefined until the server has answered. */
export function EmailRow({ user: { email, isEmailVerified } }) {
  const sendMail = useSendVerificationMail();
  const verifyEmail = useVerifyEmail();
  const showToast = useToast();
  const [isOpen, setIsOpen] = useState(false);
  const needsVerification = isEmailVerified === false;

  async function handleSubmit(values) {
    await verifyEmail.mutateAsync(values);
    showToast({ message: "Email verified" });
  }

  return (
    <>
      <SettingsRow
        icon="mail-outline"
        label="Email"
        description={email}
        onPress={needsVerification ? () => setIsOpen(true) : undefined}
      >
        {isEmailVerified && <Badge tone="success" icon="checkmark-circle" label="Verified" />}
        {needsVerification && <Badge tone="warning" label="Verify" />}
      </SettingsRow>
      <FormSheet
        isOpen={isOpen}
        title="Verify your email"
        subject="this code"
        initialValues={{ code: "" }}
        validationSchema={verificationSchema}
        errorMessages={MAILED_CODE_ERROR_MESSAGES}
        submitLabel="Confirm code"
        onSubmit={handleSubmit}
        onClose={() => setIsOpen(false)}
      >
        <Text color="text-secondary">
          Enter the code we sent to {email}. Once it’s verified, invitations to this address show up under Projects.
        </Text>
        <MailedCodeField email={email} sendMail={sendMail} />
      </FormSheet>
    </>
  );
}
