import { memo } from "react";
import { Pressable, View } from "react-native";
import { useIsActive, useReorderableDrag } from "react-native-reorderable-list";

import { RAISED_SHADOW } from "../../config/theme";
import { useUploadRecord } from "../../hooks/uploads/useUploadRecords";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { UploadBadge } from "../photo/UploadBadge";
import { Badge } from "../ui/Badge";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

// With larger text, less than one word would fit between the thumbnail and the handle.
const TEXT_PROPS = { numberOfLines: 2, maxFontSizeMultiplier: 1.5 };

/** A press edits the item. The handle, or a long press, drags it; the item's sheet has buttons that do the same. */
export const ReportItemCard = memo(function ReportItemCard({ item, index, isUnavailable, onPress }) {
  const startDrag = useReorderableDrag();
  const isDragged = useIsActive();
  const uploadState = useUploadRecord(item.versionId)?.state ?? "uploaded";

  return (
    <View
      className={`mx-4 mb-2.5 flex-row rounded-xl border ${isDragged ? "border-accent-strong bg-background" : "border-border bg-surface"}`}
      style={isDragged && { boxShadow: RAISED_SHADOW }}
    >
      <Touchable
        accessibilityHint="Edits, moves or removes this photo"
        className="flex-1 flex-row items-center gap-3 py-2.5 pl-2.5"
        onPress={() => onPress(item)}
        onLongPress={startDrag}
      >
        <PhotoThumbnail
          photo={{ id: item.photoId }}
          versionId={item.versionId}
          className="h-[68px] w-[68px] rounded-lg"
        />
        <View className="flex-1 items-start gap-1">
          <Text weight="semibold" color={item.title ? "text" : "muted"} {...TEXT_PROPS}>
            {index + 1}. {item.title || "Add a title"}
          </Text>
          <Text variant="secondary" color={item.description ? "text-secondary" : "muted"} {...TEXT_PROPS}>
            {item.description || "Add a description"}
          </Text>
          {isUnavailable && <Badge label="Deleted or moved" icon="alert-circle" tone="danger" />}
          {uploadState !== "uploaded" && <UploadBadge state={uploadState} />}
        </View>
      </Touchable>
      <Pressable
        aria-hidden
        tabIndex={-1}
        testID="drag-handle"
        className="w-12 items-center justify-center"
        onPressIn={startDrag}
      >
        <Icon name="reorder-three-outline" size={26} color="muted" />
      </Pressable>
    </View>
  );
});
