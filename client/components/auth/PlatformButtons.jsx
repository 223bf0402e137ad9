import { View } from "react-native";

import { PLATFORM_PROVIDERS } from "../../utils/auth/platformProviders";
import { Button } from "../ui/Button";

/** One button per provider, labeled "`verb` with Apple". `pendingProvider` is the one whose request is running. */
export function PlatformButtons({ providers, verb, pendingProvider, onPress }) {
  return (
    <View className="gap-3">
      {providers.map((provider) => (
        <Button
          key={provider}
          label={`${verb} with ${PLATFORM_PROVIDERS[provider].name}`}
          icon={PLATFORM_PROVIDERS[provider].icon}
          variant="outline"
          isLoading={provider === pendingProvider}
          isDisabled={Boolean(pendingProvider) && provider !== pendingProvider}
          onPress={() => onPress(provider)}
        />
      ))}
    </View>
  );
}
