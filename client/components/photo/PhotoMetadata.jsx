import { useWindowDimensions, View } from "react-native";

import { formatAccuracy, formatCoordinates, formatElevation, formatHeading } from "../../utils/capture/stampText";
import { formatOffsetTime } from "../../utils/photos/photoTimes";
import { Card } from "../ui/Card";
import { IconCircle } from "../ui/IconCircle";
import { Text } from "../ui/Text";

// The window width, at the default font scale, from which coordinates fit beside a second column.
const TWO_COLUMN_MIN_WIDTH = 375;

function MetadataItem({ icon, label, value }) {
  return (
    <View accessible className="flex-row items-center gap-2">
      <IconCircle icon={icon} size={34} />
      <View className="shrink">
        <Text variant="badge" weight="regular" color="muted">
          {label}
        </Text>
        <Text variant="label" weight={value ? "semibold" : "regular"} color={value ? "text" : "muted"} selectable>
          {value || "Unavailable"}
        </Text>
      </View>
    </View>
  );
}

export function PhotoMetadata({ photo }) {
  const { width, fontScale } = useWindowDimensions();
  const { capturedAt, lat, accuracyM, headingDeg, altitudeM } = photo;
  return (
    <Card
      className={`justify-between gap-x-2 gap-y-3 p-3 ${width / fontScale >= TWO_COLUMN_MIN_WIDTH ? "flex-row" : ""}`}
    >
      <View className="shrink grow gap-3">
        <MetadataItem
          icon="location-outline"
          label={accuracyM === null ? "Location" : `Location ${formatAccuracy(accuracyM)}`}
          value={lat !== null && formatCoordinates(photo)}
        />
        <MetadataItem icon="time-outline" label="Taken" value={formatOffsetTime(capturedAt)} />
      </View>
      <View className="grow gap-3">
        <MetadataItem icon="compass-outline" label="Heading" value={headingDeg !== null && formatHeading(headingDeg)} />
        <MetadataItem
          icon="trending-up-outline"
          label="Elevation"
          value={altitudeM !== null && formatElevation(altitudeM)}
        />
      </View>
    </Card>
  );
}
