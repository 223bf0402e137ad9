import { View } from "react-native";

import { useRestorePurchases } from "../../hooks/plans/useRestorePurchases";
import { useGoBack } from "../../hooks/useGoBack";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";

export function PaywallHeader() {
  const goBack = useGoBack();
  const { restorePurchases, isRestoring } = useRestorePurchases({ onRestored: goBack });
  return (
    <View className="flex-row items-center justify-between pl-1 pr-4">
      <IconButton icon="close" label="Close plans" onPress={goBack} />
      <Button label="Restore purchases" variant="link" isCompact isLoading={isRestoring} onPress={restorePurchases} />
    </View>
  );
}
