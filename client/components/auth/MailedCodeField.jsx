import { View } from "react-native";

import { useToast } from "../../hooks/useToast";
import { getErrorMessage } from "../../utils/errorMessages";
import { Button } from "../ui/Button";
import { FormField } from "../ui/FormField";

/** `sendMail` is a mutation that mails a new code to `email`. */
export function MailedCodeField({ email, sendMail }) {
  const showToast = useToast();

  function handleSendPress() {
    sendMail.mutate(email, {
      onSuccess: () => showToast({ message: `New code sent to ${email}` }),
      onError: (error) => showToast({ message: getErrorMessage(error), isError: true }),
    });
  }

  return (
    <View className="-mb-3">
      <FormField name="code" label="6-digit code" icon="key-outline" inputMode="numeric" autoComplete="one-time-code" />
      <Button
        label="Send a new code"
        variant="link"
        isCompact
        isLoading={sendMail.isPending}
        className="self-end"
        onPress={handleSendPress}
      />
    </View>
  );
}
