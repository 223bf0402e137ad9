import { View } from "react-native";

import { IconCircle } from "../ui/IconCircle";
import { RowText } from "../ui/RowText";
import { Touchable } from "../ui/Touchable";

/** A row of a RowGroup that starts a search. `children` go beside the pressable area. */
export function SearchShortcutRow({ icon, label, description, onPress, children }) {
  return (
    <View className="flex-row items-center">
      <Touchable className="min-h-14 flex-1 flex-row items-center gap-3 px-3 py-2" onPress={onPress}>
        <IconCircle icon={icon} />
        <RowText label={label} description={description} />
      </Touchable>
      {children}
    </View>
  );
}
