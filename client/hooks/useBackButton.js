import { useEffect, useEffectEvent } from "react";

import { useAdapters } from "./useAdapters";

/** While `isEnabled`, Android's back button calls `onPress` instead of navigating. */
export function useBackButton(isEnabled, onPress) {
  const { backButton } = useAdapters();
  const handlePress = useEffectEvent(onPress);

  useEffect(() => (isEnabled ? backButton.subscribe(() => handlePress()) : undefined), [backButton, isEnabled]);
}
