import { View } from "react-native";

import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

const ZOOM_STEP = 0.125;

/** Zooms with one gloved hand, which cannot pinch. The camera does not report its magnification, so none is shown. */
export function ZoomControl({ zoom, onZoomChange }) {
  return (
    <View className="mb-1.5 flex-row items-center self-center">
      <View className="absolute inset-1 rounded-full bg-scrim" />
      <IconButton
        icon="remove"
        label="Zoom out"
        size={18}
        isDisabled={zoom === 0}
        onPress={() => onZoomChange(-ZOOM_STEP)}
      />
      <Text variant="label" weight="semibold" color={zoom > 0 ? "accent-text" : "on-media"} maxFontSizeMultiplier={1.3}>
        Zoom
      </Text>
      <IconButton
        icon="add"
        label="Zoom in"
        size={18}
        isDisabled={zoom === 1}
        onPress={() => onZoomChange(ZOOM_STEP)}
      />
    </View>
  );
}
