import { View } from "react-native";

import { Button } from "../ui/Button";

/** The last row of a filter's sheet. Either button closes the sheet. */
export function FilterButtons({ clearLabel, onClear, onApply, onClose }) {
  function closeAfter(action) {
    action?.();
    onClose();
  }

  return (
    <View className="flex-row gap-2">
      <Button label={clearLabel} variant="secondary" className="shrink" onPress={() => closeAfter(onClear)} />
      <Button label="Show photos" className="shrink grow" onPress={() => closeAfter(onApply)} />
    </View>
  );
}
