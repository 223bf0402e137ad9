import { View } from "react-native";

import { useIsOnline } from "../../hooks/useDeviceState";
import { formatAccuracy, formatElevation, formatHeading } from "../../utils/capture/stampText";
import { Badge } from "../ui/Badge";

function getPositionLabel({ lat, accuracyM }) {
  if (lat === null) return "Looking for GPS";
  return accuracyM === null ? "GPS" : formatAccuracy(accuracyM);
}

export function SensorBadges({ readings }) {
  const { lat, headingDeg, altitudeM, isLocationMocked } = readings;
  const isOnline = useIsOnline();
  return (
    <View className="flex-row flex-wrap gap-1.5">
      <Badge
        tone="overlay"
        icon="locate"
        iconColor={lat === null ? "on-media-warning" : "on-media-success"}
        label={getPositionLabel(readings)}
      />
      {headingDeg !== null && <Badge tone="overlay" icon="compass-outline" label={formatHeading(headingDeg)} />}
      {altitudeM !== null && <Badge tone="overlay" icon="trending-up" label={formatElevation(altitudeM)} />}
      {isLocationMocked && <Badge tone="warning" icon="warning" label="Mock location" />}
      {!isOnline && (
        <Badge
          tone="overlay"
          icon="cloud-offline-outline"
          label="Offline"
          accessibilityLabel="Offline. Photos are saved on this phone."
        />
      )}
    </View>
  );
}
