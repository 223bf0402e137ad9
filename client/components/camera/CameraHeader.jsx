import { View } from "react-native";

import { useGoBack } from "../../hooks/useGoBack";
import { IconButton } from "../ui/IconButton";

export function CameraHeader({ children }) {
  const goBack = useGoBack();
  return (
    <View className="min-h-14 flex-row items-center pl-1 pr-[52px]">
      <IconButton icon="close" label="Close camera" onPress={goBack} />
      <View className="flex-1 items-center">{children}</View>
    </View>
  );
}
