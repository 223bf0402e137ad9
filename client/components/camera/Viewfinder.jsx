import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { fitContainer } from "react-native-zoom-toolkit";

import { ZoomControl } from "./ZoomControl";
import { Text } from "../ui/Text";

// iOS crops a photo to the aspect ratio of its preview.
const PREVIEW_ASPECT_RATIO = 3 / 4;
// The change of zoom when a pinch doubles the distance between the fingers.
const ZOOM_PER_DOUBLING = 0.3;

/** The largest 3:4 frame that fits, with the camera's `preview`, `children` at the top and the stamp at the bottom. */
export function Viewfinder({ preview, stampText, zoom, onZoomChange, children }) {
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  const pinchGesture = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => onZoomChange(Math.log2(scaleChange) * ZOOM_PER_DOUBLING));

  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
    >
      <GestureDetector gesture={pinchGesture}>
        <View
          collapsable={false}
          className="justify-end overflow-hidden bg-surface"
          style={fitContainer(PREVIEW_ASPECT_RATIO, availableSize)}
        >
          {preview}
          <ZoomControl zoom={zoom} onZoomChange={onZoomChange} />
          <View className="bg-scrim px-3 py-1.5">
            <Text variant="badge" weight="medium" color="on-media" maxFontSizeMultiplier={1.3}>
              {stampText}
            </Text>
          </View>
          <View className="absolute inset-x-0 top-0 gap-2 p-3">{children}</View>
        </View>
      </GestureDetector>
    </View>
  );
}
