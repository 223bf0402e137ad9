import { useIsFocused } from "expo-router";
import { View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import { formatNumber } from "../../utils/text";
import { Button } from "../ui/Button";
import { Text } from "../ui/Text";

/** The size of an active `selection`, and the way out of it. */
export function SelectionHeader({ selection: { isActive, photos, clear } }) {
  useBackButton(useIsFocused() && isActive, clear);

  if (!isActive) return null;
  return (
    <View className="min-h-14 flex-row items-center justify-between gap-3 px-4 pt-2">
      <Text role="status" aria-live="polite" variant="cardTitle" className="shrink">
        {photos.length > 0 ? `${formatNumber(photos.length)} selected` : "Select photos"}
      </Text>
      <Button label="Cancel" aria-label="Cancel selection" variant="secondary" isCompact onPress={clear} />
    </View>
  );
}
