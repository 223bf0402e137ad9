import { View } from "react-native";

import { useOpenPaywall } from "../../hooks/plans/usePaywall";
import { UPGRADE_REASONS } from "../../utils/plans/planLimits";
import { Button } from "../ui/Button";
import { IconCircle } from "../ui/IconCircle";
import { Sheet } from "../ui/Sheet";
import { Text } from "../ui/Text";

/** Names the limit behind an action, and leads to the Paywall. `reason` is a key of UPGRADE_REASONS. */
export function LockedFeatureSheet({ reason, isOpen, onClose }) {
  const openPaywall = useOpenPaywall();
  const { title, message } = UPGRADE_REASONS[reason];

  function handleSeePlans() {
    onClose();
    openPaywall(reason);
  }

  return (
    <Sheet isOpen={isOpen} onClose={onClose} title={title}>
      <View className="flex-row items-center gap-3">
        <IconCircle icon="lock-closed" size={48} />
        <Text color="text-secondary" className="flex-1">
          {message}
        </Text>
      </View>
      <View className="gap-2">
        <Button label="See plans" onPress={handleSeePlans} />
        <Button label="Not now" variant="secondary" onPress={onClose} />
      </View>
    </Sheet>
  );
}
