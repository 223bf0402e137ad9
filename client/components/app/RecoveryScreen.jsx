import { View } from "react-native";

import { EmptyState } from "../ui/EmptyState";

/** It renders outside the router, which may be what failed. */
export function RecoveryScreen({ onRestart }) {
  return (
    <View className="flex-1 bg-background">
      <EmptyState
        icon="construct-outline"
        title="Snapline hit a problem"
        message="Your photos are safe on this phone. Reopen Snapline to carry on."
        action={{ label: "Reopen Snapline", icon: "refresh", onPress: onRestart }}
      />
    </View>
  );
}
