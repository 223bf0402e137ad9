import { useLocalSearchParams, useRouter } from "expo-router";
import { FormikProvider, useFormik } from "formik";

import { AuthScreen } from "../../components/auth/AuthScreen";
import { AuthSwitchLink } from "../../components/auth/AuthSwitchLink";
import { EmailField } from "../../components/auth/EmailField";
import { PasswordField } from "../../components/auth/PasswordField";
import { PlatformSignIn } from "../../components/auth/PlatformSignIn";
import { PendingInvitationNotice } from "../../components/invitations/PendingInvitationNotice";
import { LegalLinks } from "../../components/plans/LegalLinks";
import { DisplayNameField } from "../../components/profile/DisplayNameField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { useSignUp } from "../../hooks/auth/useAuthentication";
import { useNextField } from "../../hooks/useNextField";
import { signUpSchema } from "../../utils/auth/authSchemas";
import { getErrorMessage } from "../../utils/errorMessages";

const ERROR_MESSAGES = { email_taken: "There’s already an account with that email. Sign in, or reset its password." };

export default function SignUpScreen() {
  const router = useRouter();
  const signUp = useSignUp();
  const [emailRef, focusEmailProps] = useNextField();
  const [passwordRef, focusPasswordProps] = useNextField();
  const form = useFormik({
    initialValues: { displayName: "", email: useLocalSearchParams().email ?? "", password: "" },
    validationSchema: signUpSchema,
    onSubmit: (values) => signUp.mutate(values),
  });
  const openSignIn = () => router.dismissTo({ pathname: "/sign-in", params: { email: form.values.email } });

  return (
    <AuthScreen title="Create your account" subtitle="Stamped jobsite photos, free to start." onBack={openSignIn}>
      <PendingInvitationNotice />
      <FormikProvider value={form}>
        <DisplayNameField {...focusEmailProps} />
        <EmailField ref={emailRef} {...focusPasswordProps} />
        <PasswordField ref={passwordRef} isNew />
      </FormikProvider>
      {signUp.error && <Banner message={getErrorMessage(signUp.error, ERROR_MESSAGES)} />}
      <Button label="Create account" isLoading={signUp.isPending} className="mt-2" onPress={form.submitForm} />
      <PlatformSignIn />
      <AuthSwitchLink question="Already have an account?" label="Sign in" onPress={openSignIn} />
      <LegalLinks />
    </AuthScreen>
  );
}
