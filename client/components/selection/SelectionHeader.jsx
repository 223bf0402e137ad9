import { useIsFocused } from "expo-router";
import { View } from "react-native";

import { useBackButton } from "../../hooks/useBackButton";
import { formatNumber } from "../../utils/text";
import { Button } from "../ui/Button";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

/** The size of an active `selection`, between the controls that cancel it and extend it to the whole list. */
export function SelectionHeader({ selection: { isActive, photos, canSelectAll, isSelectingAll, selectAll, clear } }) {
  useBackButton(useIsFocused() && isActive, clear);

  if (!isActive) return null;
  return (
    <View className="min-h-14 flex-row items-center pl-1 pr-4 pt-2">
      <IconButton icon="close" label="Cancel selection" onPress={clear} />
      <Text role="status" aria-live="polite" variant="cardTitle" maxFontSizeMultiplier={1.4} className="flex-1">
        {photos.length > 0 ? `${formatNumber(photos.length)} selected` : "Select photos"}
      </Text>
      {canSelectAll && (
        <Button label="Select all" variant="link" isCompact isLoading={isSelectingAll} onPress={selectAll} />
      )}
    </View>
  );
}
