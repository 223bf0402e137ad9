import { View } from "react-native";

import { formatCount } from "../../utils/text";
import { IconCircle } from "../ui/IconCircle";
import { ProgressBar } from "../ui/ProgressBar";
import { Text } from "../ui/Text";

// The fractions of the bar for the accepted request and for reading the photos. The rest is typesetting.
const REQUEST_FRACTION = 0.1;
const PHOTOS_FRACTION = 0.8;

export function GenerationProgress({ itemCount, renderedItemCount }) {
  return (
    <View className="w-full max-w-sm flex-1 justify-center gap-4 self-center p-8">
      <View className="items-center gap-5">
        <IconCircle icon="document-text-outline" size={80} />
        <Text role="heading" variant="title" className="text-center">
          Generating your PDF
        </Text>
      </View>
      <ProgressBar
        label="Generating the PDF"
        progress={REQUEST_FRACTION + (PHOTOS_FRACTION * renderedItemCount) / Math.max(itemCount, 1)}
      />
      <Text color="muted" className="text-center">
        {renderedItemCount} of {formatCount(itemCount, "photo")} placed. It keeps going if you leave this screen.
      </Text>
    </View>
  );
}
