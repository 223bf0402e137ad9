import { View } from "react-native";

import { Banner } from "./Banner";
import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Text } from "./Text";

/** Asks before an action. `message` names what is lost. */
export function ConfirmSheet({
  isOpen,
  onClose,
  title,
  message,
  errorMessage,
  confirmLabel,
  cancelLabel = "Cancel",
  isDestructive,
  isLoading,
  onConfirm,
}) {
  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <Text color="text-secondary">{message}</Text>
      {errorMessage && <Banner message={errorMessage} />}
      <View className="gap-2">
        <Button
          label={confirmLabel}
          variant={isDestructive ? "destructive" : "primary"}
          isLoading={isLoading}
          onPress={onConfirm}
        />
        <Button label={cancelLabel} variant="secondary" isDisabled={isLoading} onPress={onClose} />
      </View>
    </Sheet>
  );
}
