import { View } from "react-native";

import { useGoBack } from "../../hooks/useGoBack";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

/** Cancel, then Undo and Redo when there is a `history`, then `children`. */
export function EditorHeader({ history, children }) {
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center pr-3">
      <View className="min-w-24 grow items-start">
        <Touchable aria-label="Cancel" className="min-h-12 justify-center px-4" onPress={goBack}>
          <Text variant="cardTitle" weight="regular" maxFontSizeMultiplier={1.3}>
            Cancel
          </Text>
        </Touchable>
      </View>
      {history && (
        <>
          <IconButton
            icon="arrow-undo-outline"
            label="Undo"
            isDisabled={!history.canUndo}
            onPress={history.undoChange}
          />
          <IconButton
            icon="arrow-redo-outline"
            label="Redo"
            isDisabled={!history.canRedo}
            onPress={history.redoChange}
          />
        </>
      )}
      <View className="min-w-24 grow items-end">{children}</View>
    </View>
  );
}
