import { View } from "react-native";

import { DeletedPhotoImage } from "./DeletedPhotoImage";
import { formatTimeLeft } from "../../utils/photos/deletedPhotos";
import { formatCaptureLabel } from "../../utils/photos/photoTimes";
import { SelectionMark } from "../selection/SelectionMark";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

export function DeletedPhotoRow({ photo, isSelected, onToggle, onPreview }) {
  const captureLabel = formatCaptureLabel(photo);
  return (
    <View className="w-full max-w-content self-center px-4 pb-2">
      <Card className="flex-row">
        <Touchable
          aria-label={`Preview the photo from ${captureLabel}`}
          className="justify-center p-2.5"
          onPress={onPreview}
        >
          <DeletedPhotoImage photo={photo} rendition="thumbnail" className="h-[72px] w-[72px] bg-border" />
        </Touchable>
        <Touchable
          role="checkbox"
          aria-checked={isSelected}
          className="flex-1 flex-row items-center gap-3 py-2.5 pr-3.5"
          onPress={onToggle}
        >
          <View className="flex-1 gap-0.5">
            <Text weight="semibold">{captureLabel}</Text>
            {Boolean(photo.caption) && (
              <Text variant="secondary" numberOfLines={1}>
                {photo.caption}
              </Text>
            )}
            <Text variant="secondary" color="text-secondary" numberOfLines={2}>
              Deleted by {photo.deletedByName}
            </Text>
            <Text variant="secondary" weight="medium" color="accent-text">
              {formatTimeLeft(photo.expiresAt)}
            </Text>
          </View>
          <SelectionMark isSelected={isSelected} />
        </Touchable>
      </Card>
    </View>
  );
}
