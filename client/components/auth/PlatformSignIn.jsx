import { View } from "react-native";

import { PlatformButtons } from "./PlatformButtons";
import { useAvailableProviders, usePlatformSignIn } from "../../hooks/auth/usePlatformSignIn";
import { IDENTITY_ERROR_MESSAGES } from "../../utils/auth/platformProviders";
import { getErrorMessage } from "../../utils/errorMessages";
import { Banner } from "../ui/Banner";
import { Text } from "../ui/Text";

const ERROR_MESSAGES = {
  ...IDENTITY_ERROR_MESSAGES,
  email_taken: "There’s already an account with that email. Sign in with its password, or reset the password.",
  platform_email_missing: "That account didn’t share an email address. Create an account with your email instead.",
  invalid_identity_token: "That sign-in didn’t go through. Try again.",
};

export function PlatformSignIn() {
  const providers = useAvailableProviders();
  const { mutate: signIn, variables: provider, isPending, error } = usePlatformSignIn();
  if (providers.length === 0) return null;
  return (
    <>
      <View className="flex-row items-center gap-3">
        <View className="h-px flex-1 bg-border" />
        <Text variant="secondary" color="muted">
          or
        </Text>
        <View className="h-px flex-1 bg-border" />
      </View>
      {error && error.code !== "sign_in_canceled" && <Banner message={getErrorMessage(error, ERROR_MESSAGES)} />}
      <PlatformButtons providers={providers} verb="Continue" pendingProvider={isPending && provider} onPress={signIn} />
    </>
  );
}
