import { View } from "react-native";

import { getLocalTime } from "../../utils/dates";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { getUploadStateLabel, UploadBadge } from "../photo/UploadBadge";
import { Avatar } from "../ui/Avatar";
import { Touchable } from "../ui/Touchable";

function formatCellLabel({ uploaderName, capturedAt, state, caption }) {
  return [`Photo by ${uploaderName} at ${getLocalTime(capturedAt)}`, getUploadStateLabel(state), caption]
    .filter(Boolean)
    .join(", ");
}

export function PhotoCell({ photo, size, onPress }) {
  return (
    <Touchable aria-label={formatCellLabel(photo)} style={{ width: size, height: size }} onPress={() => onPress(photo)}>
      <PhotoThumbnail photo={photo} className="flex-1 rounded-lg" />
      <View aria-hidden className="absolute inset-1.5 justify-between">
        <View className="items-end">
          <UploadBadge
            state={photo.state}
            {...(photo.state === "uploaded" && { tone: "overlay", isLabelHidden: true })}
          />
        </View>
        <Avatar name={photo.uploaderName} size={24} />
      </View>
    </Touchable>
  );
}
