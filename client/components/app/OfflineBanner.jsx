import { View } from "react-native";

import { useIsOnline } from "../../hooks/useDeviceState";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function OfflineBanner({ message = "You’re offline. New photos upload later." }) {
  if (useIsOnline()) return null;
  return (
    <View role="alert" className="flex-row items-center justify-center gap-2 bg-inverse px-4 py-1.5">
      <Icon name="cloud-offline-outline" size={16} color="on-inverse" />
      <Text variant="secondary" weight="medium" color="on-inverse" maxFontSizeMultiplier={1.4} className="shrink">
        {message}
      </Text>
    </View>
  );
}
