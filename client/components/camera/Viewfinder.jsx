import { useState } from "react";
import { View } from "react-native";
import { fitContainer } from "react-native-zoom-toolkit";

import { Text } from "../ui/Text";

// iOS crops a photo to the aspect ratio of its preview.
const PREVIEW_ASPECT_RATIO = 3 / 4;

/** The largest 3:4 frame that fits, with the camera's `preview`, `children` at the top and the stamp at the bottom. */
export function Viewfinder({ preview, stampText, children }) {
  const [availableSize, setAvailableSize] = useState({ width: 0, height: 0 });
  return (
    <View
      className="flex-1 items-center justify-center"
      onLayout={({ nativeEvent }) => setAvailableSize(nativeEvent.layout)}
    >
      <View
        className="justify-between overflow-hidden bg-surface"
        style={fitContainer(PREVIEW_ASPECT_RATIO, availableSize)}
      >
        {preview}
        <View className="gap-2 p-3">{children}</View>
        <View className="bg-scrim px-3 py-1.5">
          <Text variant="badge" weight="medium" color="on-media" maxFontSizeMultiplier={1.3}>
            {stampText}
          </Text>
        </View>
      </View>
    </View>
  );
}
