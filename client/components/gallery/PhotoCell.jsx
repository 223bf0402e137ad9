import { View } from "react-native";

import { useUploadState } from "../../hooks/uploads/useLocalVersion";
import { getLocalTime } from "../../utils/dates";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { getUploadStateLabel, UploadBadge } from "../photo/UploadBadge";
import { SelectionMark } from "../selection/SelectionMark";
import { Avatar } from "../ui/Avatar";
import { Touchable } from "../ui/Touchable";

const SELECT_ACTIONS = [{ name: "longpress", label: "Select" }];

function formatCellLabel({ uploaderName, capturedAt, state, caption }) {
  return [`Photo by ${uploaderName} at ${getLocalTime(capturedAt)}`, getUploadStateLabel(state), caption]
    .filter(Boolean)
    .join(", ");
}

/** A long press toggles the photo in `selection`. In selection mode the cell is a checkbox. */
export function PhotoCell({ photo, size, selection, isAvatarHidden, onPress }) {
  const state = useUploadState(photo);
  const isSelected = selection.isSelected(photo);
  const togglePhoto = () => selection.togglePhoto(photo);

  return (
    <Touchable
      aria-label={formatCellLabel({ ...photo, state })}
      style={{ width: size, height: size }}
      onPress={() => onPress(photo)}
      onLongPress={togglePhoto}
      accessibilityActions={SELECT_ACTIONS}
      onAccessibilityAction={togglePhoto}
      {...(selection.isActive && { role: "checkbox", "aria-checked": isSelected, onPress: togglePhoto })}
    >
      <PhotoThumbnail photo={photo} className="flex-1 rounded-lg" />
      <View
        aria-hidden
        className={`absolute inset-0 justify-between rounded-lg border-[3px] p-[3px] ${isSelected ? "border-accent" : "border-transparent"}`}
      >
        <View className="items-end">
          <UploadBadge state={state} {...(state === "uploaded" && { tone: "overlay", isLabelHidden: true })} />
        </View>
        <View className={`flex-row ${isAvatarHidden ? "justify-end" : "justify-between"}`}>
          {!isAvatarHidden && <Avatar name={photo.uploaderName} size={24} />}
          {selection.isActive && <SelectionMark isSelected={isSelected} className="border-on-media bg-scrim" />}
        </View>
      </View>
    </Touchable>
  );
}
