import { View } from "react-native";

import { OVERLAY_MAX_FONT_SCALE } from "./overlayText";
import { listStampFields, STAMP_SEPARATOR } from "../../utils/capture/stampText";
import { Text } from "../ui/Text";

const NO_BREAK_SPACE = "\u00a0";
// The dot stays on the line of the field before it.
const SEPARATOR = STAMP_SEPARATOR.replace(" ", NO_BREAK_SPACE);

const preventLineBreaks = (text) => text.replaceAll(" ", NO_BREAK_SPACE);

/** The stamp that a photo would get now. A line can end inside the project's name, but not inside a reading. */
export function StampPreview({ capturedAt, readings, projectName }) {
  const readingFields = listStampFields({ capturedAt, ...readings }).map(preventLineBreaks);
  return (
    <View className="bg-scrim px-3 py-1.5">
      <Text
        variant="badge"
        weight="medium"
        color="on-media"
        numberOfLines={3}
        maxFontSizeMultiplier={OVERLAY_MAX_FONT_SCALE}
      >
        {[...readingFields, projectName].join(SEPARATOR)}
      </Text>
    </View>
  );
}
