import { View } from "react-native";

import { OVERLAY_MAX_FONT_SCALE } from "./overlayText";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

// Android multiplies the zoom by its maximum magnification, often 8×, so a first step of 1/8 would change nothing.
const ZOOM_STEP = 3 / 16;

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
      <Text
        variant="label"
        weight="semibold"
        color={zoom > 0 ? "accent-text" : "on-media"}
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
      >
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
