import { useWindowDimensions, View } from "react-native";

import { MAX_CONTENT_WIDTH } from "../../config/theme";
import { GRID_CELL_GAP, GRID_GUTTER } from "../../hooks/gallery/useGridLayout";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { formatTimeSpan } from "../../utils/gallery/dayTimeline";
import { PhotoCell } from "../gallery/PhotoCell";
import { TagBadges } from "../tags/TagBadges";
import { Avatar } from "../ui/Avatar";
import { Text } from "../ui/Text";

const AVATAR_SIZE = 32;
const AVATAR_GAP = 12;
const COLUMN_COUNT = 3;
// A longer caption needs the full width.
const MAX_SIDE_CAPTION_LENGTH = 80;

function useCellSize() {
  const contentWidth = Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * GRID_GUTTER;
  return Math.floor((contentWidth - AVATAR_SIZE - AVATAR_GAP - GRID_CELL_GAP * (COLUMN_COUNT - 1)) / COLUMN_COUNT);
}

/** `photos` have the same uploader, caption and tags. A line leads from the avatar to the next entry. */
export function TimelineEntry({ photos, isLast, selection, onPhotoPress }) {
  const cellSize = useCellSize();
  const [{ uploaderName, capturedAt, caption, tags }] = photos;
  const isLargeText = useIsLargeText();
  const isPhotoBesideText = photos.length === 1 && !isLargeText && (caption ?? "").length <= MAX_SIDE_CAPTION_LENGTH;

  return (
    <View className="w-full max-w-content flex-row self-center px-4" style={{ gap: AVATAR_GAP }}>
      <View className="items-center">
        <Avatar name={uploaderName} size={AVATAR_SIZE} />
        {!isLast && <View className="my-1 w-0.5 flex-1 rounded-full bg-border" />}
      </View>
      <View className={`flex-1 gap-2.5 pb-6 pt-1 ${isPhotoBesideText ? "flex-row" : "flex-col"}`}>
        <View className="shrink grow gap-1.5">
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text role="heading" variant="cardTitle">
              {formatTimeSpan(capturedAt, photos.at(-1).capturedAt)}
            </Text>
            <Text variant="secondary" color="muted" numberOfLines={1} className="shrink">
              {uploaderName}
            </Text>
          </View>
          {Boolean(caption) && <Text numberOfLines={6}>{caption}</Text>}
          {tags.length > 0 && <TagBadges tags={tags} />}
        </View>
        <View className="flex-row flex-wrap" style={{ gap: GRID_CELL_GAP }}>
          {photos.map((photo, index) => (
            // With the index as the key, the list can recycle an entry's cells for other photos.
            <PhotoCell
              key={index}
              photo={photo}
              size={cellSize}
              selection={selection}
              isAvatarHidden
              onPress={onPhotoPress}
            />
          ))}
        </View>
      </View>
    </View>
  );
}
