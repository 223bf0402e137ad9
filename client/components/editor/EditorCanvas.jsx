import { Canvas, Group, Picture } from "@shopify/react-native-skia";
import { StyleSheet, View } from "react-native";
import { GestureDetector } from "react-native-gesture-handler";

/** `picture` changes when React renders. `overlay` is a shared value that changes during `gesture`. */
export function EditorCanvas({ gesture, transform, picture, overlay }) {
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={StyleSheet.absoluteFill}>
        <Canvas style={{ flex: 1 }}>
          <Group transform={transform}>
            <Picture picture={picture} />
            <Picture picture={overlay} />
          </Group>
        </Canvas>
      </View>
    </GestureDetector>
  );
}
