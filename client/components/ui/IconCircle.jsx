import { View } from "react-native";

import { Icon } from "./Icon";

export function IconCircle({ icon, size = 36 }) {
  return (
    <View className="items-center justify-center rounded-full bg-accent-tint" style={{ width: size, height: size }}>
      <Icon name={icon} size={Math.round(size * 0.48)} color="accent-text" />
    </View>
  );
}
