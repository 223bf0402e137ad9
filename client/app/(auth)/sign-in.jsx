import { useRouter } from "expo-router";
import { FormikProvider, useFormik } from "formik";

import { AuthScreen } from "../../components/auth/AuthScreen";
import { AuthSwitchLink } from "../../components/auth/AuthSwitchLink";
import { EmailField } from "../../components/auth/EmailField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { FormField } from "../../components/ui/FormField";
import { useSignIn } from "../../hooks/useAuthentication";
import { useNextField } from "../../hooks/useNextField";
import { useSessionState } from "../../hooks/useSession";
import { signInSchema } from "../../utils/authSchemas";
import { getErrorMessage } from "../../utils/errorMessages";

const ERROR_MESSAGES = { invalid_credentials: "That email and password don’t match. Check them and try again." };

export default function SignInScreen() {
  const router = useRouter();
  const isSessionExpired = useSessionState((state) => state.isExpired);
  const signIn = useSignIn();
  const [passwordRef, focusPasswordProps] = useNextField();
  const form = useFormik({
    initialValues: { email: "", password: "" },
    validationSchema: signInSchema,
    onSubmit: (values) => signIn.mutate(values),
  });

  return (
    <AuthScreen title="Snapline" subtitle="Every jobsite photo, stamped and filed.">
      {isSessionExpired && (
        <Banner
          tone="warning"
          icon="information-circle"
          message="You’ve been signed out. Photos that haven’t uploaded are still on this phone."
        />
      )}
      <FormikProvider value={form}>
        <EmailField {...focusPasswordProps} />
        <FormField
          ref={passwordRef}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          isPassword
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      {signIn.error && <Banner message={getErrorMessage(signIn.error, ERROR_MESSAGES)} />}
      <Button label="Sign in" isLoading={signIn.isPending} className="mt-2" onPress={form.submitForm} />
      <AuthSwitchLink question="New here?" label="Create an account" onPress={() => router.navigate("/sign-up")} />
    </AuthScreen>
  );
}
