import { useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import { fitContainer } from "react-native-zoom-toolkit";

import { ZoomControl } from "./ZoomControl";

// iOS crops a photo to the aspect ratio of its preview.
const PREVIEW_ASPECT_RATIO = 3 / 4;
// The change of zoom when a pinch doubles the distance between the fingers.
const ZOOM_PER_DOUBLING = 0.3;

/** The largest 3:4 frame that fits, with the camera's `preview`, `children` at the top and `stamp` at the bottom. */
export function Viewfinder({ preview, stamp, zoom, onZoomChange, children }) {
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
          {stamp}
          <View className="absolute left-0 top-0 w-full max-w-md gap-1.5 p-3">{children}</View>
        </View>
      </GestureDetector>
    </View>
  );
}
