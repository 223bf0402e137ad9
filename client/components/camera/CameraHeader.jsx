import { View } from "react-native";

import { useGoBack } from "../../hooks/useGoBack";
import { IconButton } from "../ui/IconButton";

/** The close button, `children` in the middle, and an optional `action` opposite the close button. */
export function CameraHeader({ action, children }) {
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center px-1">
      <IconButton icon="close" label="Close camera" onPress={goBack} />
      <View className="flex-1 items-center">{children}</View>
      <View className="w-12">{action}</View>
    </View>
  );
}
