import { View } from "react-native";

import { RAISED_SHADOW } from "../../config/theme";
import { useOpenPhoto } from "../../hooks/photos/useOpenPhoto";
import { usePhoto } from "../../hooks/photos/usePhoto";
import { formatHeading } from "../../utils/capture/stampText";
import { formatCaptureLabel } from "../../utils/photos/photoTimes";
import { joinDetails } from "../../utils/text";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

// A pin has no next or previous photo to swipe to.
const NO_PHOTOS = [];

const formatDetails = (photo) =>
  joinDetails(formatCaptureLabel(photo), photo.headingDeg !== null && `facing ${formatHeading(photo.headingDeg)}`);

/** The photo of the selected pin. `pinPhoto` has only the fields that the map needs. */
export function MapPhotoCard({ pinPhoto }) {
  const { photo } = usePhoto(pinPhoto.id);
  const openPhoto = useOpenPhoto({ photos: NO_PHOTOS });

  return (
    <Card
      className="flex-row items-center gap-3 p-2.5"
      style={{ boxShadow: RAISED_SHADOW }}
      onPress={() => openPhoto(pinPhoto)}
    >
      <PhotoThumbnail photo={pinPhoto} className="h-16 w-16 rounded-lg" />
      <View className="flex-1">
        <Text variant="cardTitle" numberOfLines={1} maxFontSizeMultiplier={1.3}>
          {photo ? (photo.caption ?? `Taken by ${photo.uploaderName}`) : "Open photo"}
        </Text>
        {photo && (
          <Text variant="secondary" color="muted" numberOfLines={2} maxFontSizeMultiplier={1.3}>
            {formatDetails(photo)}
          </Text>
        )}
      </View>
      <Icon name="chevron-forward" color="muted" />
    </Card>
  );
}
