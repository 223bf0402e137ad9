import { useLocalSearchParams, useRouter } from "expo-router";
import { useState } from "react";
import { View } from "react-native";

import { AuthScreen } from "../../components/auth/AuthScreen";
import { AuthSwitchLink } from "../../components/auth/AuthSwitchLink";
import { PasswordResetForm } from "../../components/auth/PasswordResetForm";
import { ResetRequestForm } from "../../components/auth/ResetRequestForm";

export default function ForgotPasswordScreen() {
  const router = useRouter();
  const [email, setEmail] = useState(useLocalSearchParams().email ?? "");
  const [isCodeSent, setIsCodeSent] = useState(false);
  const openSignIn = () => router.dismissTo("/sign-in");
  const signInLink = <AuthSwitchLink question="Remembered it?" label="Sign in" onPress={openSignIn} />;

  function handleSent(recipient) {
    setEmail(recipient);
    setIsCodeSent(true);
  }

  if (!isCodeSent)
    return (
      <AuthScreen title="Reset your password" subtitle="We’ll email you a code." onBack={openSignIn}>
        <ResetRequestForm initialEmail={email} onSent={handleSent} />
        {signInLink}
      </AuthScreen>
    );
  return (
    <AuthScreen
      title="Check your email"
      subtitle={`If ${email} has an account, a code is on its way.`}
      onBack={openSignIn}
    >
      <PasswordResetForm email={email} />
      <View>
        <AuthSwitchLink question="Wrong address?" label="Change it" onPress={() => setIsCodeSent(false)} />
        {signInLink}
      </View>
    </AuthScreen>
  );
}
