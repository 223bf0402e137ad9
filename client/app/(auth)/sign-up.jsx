import { useRouter } from "expo-router";
import { FormikProvider, useFormik } from "formik";

import { AuthScreen } from "../../components/auth/AuthScreen";
import { AuthSwitchLink } from "../../components/auth/AuthSwitchLink";
import { EmailField } from "../../components/auth/EmailField";
import { Banner } from "../../components/ui/Banner";
import { Button } from "../../components/ui/Button";
import { FormField } from "../../components/ui/FormField";
import { useSignUp } from "../../hooks/useAuthentication";
import { useNextField } from "../../hooks/useNextField";
import { NEW_PASSWORD_HINT, signUpSchema } from "../../utils/authSchemas";
import { getErrorMessage } from "../../utils/errorMessages";

const ERROR_MESSAGES = { email_taken: "There’s already an account with that email. Sign in instead." };

export default function SignUpScreen() {
  const router = useRouter();
  const signUp = useSignUp();
  const [emailRef, focusEmailProps] = useNextField();
  const [passwordRef, focusPasswordProps] = useNextField();
  const form = useFormik({
    initialValues: { displayName: "", email: "", password: "" },
    validationSchema: signUpSchema,
    onSubmit: (values) => signUp.mutate(values),
  });

  return (
    <AuthScreen title="Create your account" subtitle="Stamped jobsite photos, free to start.">
      <FormikProvider value={form}>
        <FormField
          name="displayName"
          label="Your name"
          icon="person-outline"
          autoComplete="name"
          autoCapitalize="words"
          {...focusEmailProps}
        />
        <EmailField ref={emailRef} {...focusPasswordProps} />
        <FormField
          ref={passwordRef}
          name="password"
          label="Password"
          icon="lock-closed-outline"
          hint={NEW_PASSWORD_HINT}
          isPassword
          autoComplete="new-password"
          enterKeyHint="go"
          onSubmitEditing={form.submitForm}
        />
      </FormikProvider>
      {signUp.error && <Banner message={getErrorMessage(signUp.error, ERROR_MESSAGES)} />}
      <Button label="Create account" isLoading={signUp.isPending} className="mt-2" onPress={form.submitForm} />
      <AuthSwitchLink
        question="Already have an account?"
        label="Sign in"
        onPress={() => router.dismissTo("/sign-in")}
      />
    </AuthScreen>
  );
}
