import { useState } from "react";

import { useChangePassword } from "../../hooks/account/useProfile";
import { useLinkedProviders, useRequestPlatformCredential } from "../../hooks/auth/usePlatformSignIn";
import { useNextField } from "../../hooks/useNextField";
import { useToast } from "../../hooks/useToast";
import { firstPasswordSchema, passwordChangeSchema } from "../../utils/auth/authSchemas";
import { IDENTITY_ERROR_MESSAGES, PLATFORM_PROVIDERS } from "../../utils/auth/platformProviders";
import { PasswordField } from "../auth/PasswordField";
import { FormSheet } from "../ui/FormSheet";
import { SettingsRow } from "../ui/SettingsRow";
import { Text } from "../ui/Text";

export function PasswordRow({ user: { hasPassword = true, platformProviders = [] } }) {
  const changePassword = useChangePassword();
  const requestCredential = useRequestPlatformCredential();
  const provider = useLinkedProviders()[0] ?? platformProviders[0];
  const showToast = useToast();
  const [newPasswordRef, focusNewPasswordProps] = useNextField();
  const [isOpen, setIsOpen] = useState(false);
  const title = hasPassword ? "Change password" : "Set a password";

  async function handleSubmit({ password, newPassword }) {
    const proof = hasPassword ? { password } : { platform: await requestCredential(provider) };
    await changePassword.mutateAsync({ ...proof, newPassword });
    showToast({ message: "Password saved. Your other devices were signed out." });
  }

  return (
    <>
      <SettingsRow icon="lock-closed-outline" label={title} onPress={() => setIsOpen(true)} />
      <FormSheet
        isOpen={isOpen}
        title={title}
        subject="this password"
        initialValues={{ password: "", newPassword: "" }}
        validationSchema={hasPassword ? passwordChangeSchema : firstPasswordSchema}
        errorMessages={IDENTITY_ERROR_MESSAGES}
        submitLabel="Save password"
        onSubmit={handleSubmit}
        onClose={() => setIsOpen(false)}
      >
        <Text color="text-secondary">
          {!hasPassword && `We’ll ask ${PLATFORM_PROVIDERS[provider].name} to confirm it’s you. `}
          Your other devices will be signed out.
        </Text>
        {hasPassword && <PasswordField label="Current password" {...focusNewPasswordProps} />}
        <PasswordField ref={newPasswordRef} name="newPassword" label="New password" isNew />
      </FormSheet>
    </>
  );
}
