import { View } from "react-native";

import { useIsLargeText } from "../../hooks/useIsLargeText";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";

/** The card of a report or a draft. `cover` is `{ photoId, versionId }`, and `badges` are the props of Badges. */
export function ReportRow({ title, cover, summary, byline, badges, onPress }) {
  const isLargeText = useIsLargeText();
  return (
    <Card className="flex-row items-center gap-3 p-2.5" onPress={onPress}>
      <PhotoThumbnail
        photo={cover && { id: cover.photoId }}
        versionId={cover?.versionId}
        icon="document-text-outline"
        className="h-[76px] w-[76px] rounded-lg"
      />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" numberOfLines={isLargeText ? 3 : 2}>
          {title}
        </Text>
        <Text variant="secondary" color="muted" numberOfLines={isLargeText ? 2 : 1}>
          {byline}
        </Text>
        <View className="mt-0.5 min-h-6 flex-row flex-wrap items-center gap-x-2 gap-y-1">
          <Text variant="secondary" color="muted">
            {summary}
          </Text>
          {badges.map((badge) => (
            <Badge key={badge.label} {...badge} />
          ))}
        </View>
      </View>
    </Card>
  );
}
