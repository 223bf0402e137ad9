import { View } from "react-native";

import { RAISED_SHADOW } from "../../config/theme";
import { formatHeading } from "../../utils/capture/stampText";
import { formatCount, formatNumber } from "../../utils/text";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { UploadBadge } from "../photo/UploadBadge";
import { Badge } from "../ui/Badge";
import { Touchable } from "../ui/Touchable";

function formatPinLabel({ point: { headingDeg }, count, isCluster }) {
  if (isCluster) return `Zoom in to ${formatCount(count, "photo")}`;
  if (count > 1) return `${formatCount(count, "photo")} at one spot`;
  return headingDeg === null ? "Photo pin" : `Photo pin, facing ${formatHeading(headingDeg)}`;
}

const formatPinCount = (count) => (count < 10_000 ? formatNumber(count) : `${Math.floor(count / 1000)}k`);

export function PhotoPin({ pin, isSelected }) {
  const { photo } = pin.point;
  return (
    <Touchable
      aria-label={formatPinLabel(pin)}
      className={`h-[52px] w-[52px] rounded-xl p-[3px] ${isSelected ? "bg-accent-strong" : "bg-on-media"}`}
      style={{ boxShadow: RAISED_SHADOW }}
      onPress={pin.onPress}
    >
      <PhotoThumbnail photo={photo} className="flex-1 rounded-[9px]" />
      <View
        aria-hidden
        className="absolute -inset-x-2.5 -bottom-2 -top-2.5 items-end"
        style={{ pointerEvents: "none" }}
      >
        {pin.count > 1 && <Badge label={formatPinCount(pin.count)} tone="inverse" />}
        {pin.count === 1 && photo.state && photo.state !== "uploaded" && (
          <UploadBadge state={photo.state} isLabelHidden />
        )}
      </View>
    </Touchable>
  );
}
