import { useLocalSearchParams, useRouter } from "expo-router";
import { FormikProvider, useFormik } from "formik";

import { AuthScreen } from "../../components/auth/AuthScreen";
import { AuthSwitchLink } from "../../components/auth/AuthSwitchLink";
import { EmailField } from "../../components/auth/EmailField";
import { PasswordField } from "../../components/auth/PasswordField";
import { PlatformSignIn } from "../../components/auth/PlatformSignIn";
import { SignOutNotice } from "../../components/auth/SignOutNotice";
import { PendingInvitationNotice } from "../../components/invitations/PendingInvitationNotice";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useSignIn } from "../../hooks/auth/useAuthentication";
import { useNextField } from "../../hooks/useNextField";
import { useSessionState } from "../../hooks/useSession";
import { signInSchema } from "../../utils/auth/authSchemas";
import { getErrorMessage } from "../../utils/errorMessages";

const ERROR_MESSAGES = { invalid_credentials: "That email and password don’t match. Check them and try again." };

export default function SignInScreen() {
  const router = useRouter();
  const signIn = useSignIn();
  const [passwordRef, focusPasswordProps] = useNextField();
  const expiredSessionEmail = useSessionState((state) =>
    state.signOutReason === "expired" ? state.userServices.user.email : "",
  );
  const form = useFormik({
    initialValues: { email: useLocalSearchParams().email ?? expiredSessionEmail, password: "" },
    enableReinitialize: true,
    validationSchema: signInSchema,
    onSubmit: (values) => signIn.mutate(values),
  });
  const openWithEmail = (pathname) => router.navigate({ pathname, params: { email: form.values.email } });

  return (
    <AuthScreen title="Snapline" subtitle="Every jobsite photo, stamped and filed.">
      <SignOutNotice />
      <PendingInvitationNotice />
      <FormikProvider value={form}>
        <EmailField {...focusPasswordProps} />
        <PasswordField ref={passwordRef} />
      </FormikProvider>
      <Button
        role="link"
        label="Forgot password?"
        variant="link"
        isCompact
        className="-my-3 self-end"
        onPress={() => openWithEmail("/forgot-password")}
      />
      {signIn.error && <Banner message={getErrorMessage(signIn.error, ERROR_MESSAGES)} />}
      <Button label="Sign in" isLoading={signIn.isPending} onPress={form.submitForm} />
      <PlatformSignIn />
      <AuthSwitchLink question="New here?" label="Create an account" onPress={() => openWithEmail("/sign-up")} />
    </AuthScreen>
  );
}
