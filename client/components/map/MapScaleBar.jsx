import { useState } from "react";
import { View } from "react-native";
import Animated, { useAnimatedReaction, useAnimatedStyle } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { formatNumber } from "../../utils/text";
import { Text } from "../ui/Text";

const formatDistance = (distanceM) => (distanceM < 1000 ? `${distanceM} m` : `${formatNumber(distanceM / 1000)} km`);

/** `scale` is a shared value of `{ distanceM, width }`. */
export function MapScaleBar({ scale, bottomInset }) {
  const [distanceM, setDistanceM] = useState(null);
  const barStyle = useAnimatedStyle(() => ({ width: scale.get().width }));

  useAnimatedReaction(
    () => scale.get().distanceM,
    (next, previous) => next !== previous && scheduleOnRN(setDistanceM, next),
  );

  if (distanceM === null) return null;
  return (
    <View
      accessible
      role="img"
      aria-label={`Scale: ${formatDistance(distanceM)}`}
      className="absolute left-4 mb-3"
      style={{ bottom: bottomInset, pointerEvents: "none" }}
    >
      <Text
        variant="badge"
        maxFontSizeMultiplier={1.3}
        className="ml-1 self-start overflow-hidden rounded bg-background px-1"
      >
        {formatDistance(distanceM)}
      </Text>
      <Animated.View style={barStyle}>
        <View className="h-2 border-x-2 border-b-2 border-text" />
      </Animated.View>
    </View>
  );
}
