import { useMutation } from "@tanstack/react-query";
import { FormikProvider, useFormik } from "formik";

import { PasswordField } from "./PasswordField";
import { PlatformButtons } from "./PlatformButtons";
import { useLinkedProviders, useRequestPlatformCredential } from "../../hooks/auth/usePlatformSignIn";
import { useCurrentUser } from "../../hooks/useCurrentUser";
import { currentPasswordSchema } from "../../utils/auth/authSchemas";
import { IDENTITY_ERROR_MESSAGES } from "../../utils/auth/platformProviders";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

function IdentityForm({ confirmLabel, isDestructive, errorMessages, onConfirm, onClose }) {
  const { hasPassword = true } = useCurrentUser();
  const providers = useLinkedProviders();
  const requestCredential = useRequestPlatformCredential();
  const confirmation = useMutation({
    mutationFn: async ({ provider, password }) =>
      onConfirm(provider ? { platform: await requestCredential(provider) } : { password }),
    onSuccess: () => onClose(),
    // The mutation's variables include the password.
    gcTime: 0,
  });
  const form = useFormik({
    initialValues: { password: "" },
    validationSchema: currentPasswordSchema,
    onSubmit: (values) => confirmation.mutate(values),
  });
  const { error, isPending, variables } = confirmation;
  const pendingProvider = isPending && variables.provider;

  return (
    <FormikProvider value={form}>
      {hasPassword && <PasswordField />}
      {error && <Banner message={getErrorMessage(error, { ...IDENTITY_ERROR_MESSAGES, ...errorMessages })} />}
      {hasPassword && (
        <Button
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          isLoading={isPending && !pendingProvider}
          isDisabled={Boolean(pendingProvider)}
          onPress={form.submitForm}
        />
      )}
      {providers.length > 0 && (
        <PlatformButtons
          providers={providers}
          verb="Confirm"
          pendingProvider={pendingProvider}
          onPress={(provider) => confirmation.mutate({ provider })}
        />
      )}
    </FormikProvider>
  );
}

/** Asks for the password or a platform sign-in, and closes when the promise of `onConfirm(identityProof)` resolves. */
export function ConfirmIdentitySheet({ isOpen, onClose, title, message, ...formProps }) {
  return (
    <Sheet isOpen={isOpen} title={title} onClose={onClose}>
      <Text color="text-secondary">{message}</Text>
      <IdentityForm {...formProps} onClose={onClose} />
    </Sheet>
  );
}
