import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useState } from "react";

import { DiscardSheet } from "../ui/DiscardSheet";

/** While `isEnabled`, asks before the screen closes by its back button, a swipe or Android's back button. */
export function UnsavedChangesGuard({ isEnabled, subject }) {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState(null);

  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));

  function handleDiscard() {
    setBlockedAction(null);
    navigation.dispatch(blockedAction);
  }

  return (
    <DiscardSheet
      isOpen={blockedAction !== null}
      subject={subject}
      onDiscard={handleDiscard}
      onClose={() => setBlockedAction(null)}
    />
  );
}
