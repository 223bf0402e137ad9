import { View } from "react-native";

import { Icon } from "./Icon";
import { RowText } from "./RowText";
import { Touchable } from "./Touchable";

/** A row of a RowGroup. With `onPress` it is a button and has a chevron. `children` are its accessory. */
export function SettingsRow({ icon, label, description, onPress, children }) {
  const Container = onPress ? Touchable : View;
  return (
    <Container className="min-h-14 flex-row items-center gap-3 px-3 py-2.5" onPress={onPress}>
      <View className="h-9 w-9 items-center justify-center rounded-lg bg-accent">
        <Icon name={icon} color="on-accent" />
      </View>
      <RowText label={label} description={description} accessory={children} />
      {onPress && <Icon name="chevron-forward" color="muted" />}
    </Container>
  );
}
