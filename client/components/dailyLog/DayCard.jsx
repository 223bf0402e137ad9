import { useRouter } from "expo-router";
import { View } from "react-native";

import { ContributorAvatars } from "./ContributorAvatars";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { formatDayTitle, formatTimeSpan } from "../../utils/gallery/dayTimeline";
import { formatCount, formatNumber, joinDetails } from "../../utils/text";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { DayReportButton } from "../reports/DayReportButton";
import { TagBadges } from "../tags/TagBadges";
import { Card } from "../ui/Card";
import { Text } from "../ui/Text";
import { Touchable } from "../ui/Touchable";

const COLUMN_COUNT = 4;

/** When the day has more photos than columns, the last column says how many the others leave out. */
function DayThumbnails({ day: { thumbnails, photoCount } }) {
  const lastIndex = COLUMN_COUNT - 1;
  return (
    <View aria-hidden className="flex-row gap-1">
      {Array.from({ length: COLUMN_COUNT }, (_, index) => (
        <View key={index} className="aspect-square flex-1">
          {thumbnails[index] && <PhotoThumbnail photo={thumbnails[index]} className="flex-1 rounded-lg" />}
          {index === lastIndex && photoCount > COLUMN_COUNT && (
            <View className="absolute inset-0 items-center justify-center rounded-lg bg-scrim">
              <Text variant="cardTitle" weight="bold" color="on-media" maxFontSizeMultiplier={1.3}>
                +{formatNumber(photoCount - lastIndex)}
              </Text>
            </View>
          )}
        </View>
      ))}
    </View>
  );
}

export function DayCard({ project, day }) {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const title = formatDayTitle(day.date);
  const details = [formatCount(day.photoCount, "photo"), formatTimeSpan(day.firstAt, day.lastAt)];
  const names = day.contributors.map((contributor) => contributor.displayName);

  return (
    <Card>
      <Touchable
        aria-label={[title, ...details, `by ${names.join(", ")}`].join(", ")}
        className="gap-2.5 px-3 pt-3"
        onPress={() => router.navigate(`/projects/${project.id}/days/${day.date}`)}
      >
        <View className={isLargeText ? "gap-1.5" : "flex-row items-center gap-3"}>
          <View className={isLargeText ? "" : "flex-1"}>
            <Text variant="cardTitle">{title}</Text>
            <Text variant="secondary" color="muted">
              {joinDetails(...details)}
            </Text>
          </View>
          <ContributorAvatars names={names} />
        </View>
        <DayThumbnails day={day} />
      </Touchable>
      <View className={`min-h-3 px-3 ${isLargeText ? "items-end" : "flex-row items-center justify-end gap-3"}`}>
        {day.mainTags.length > 0 && (
          <View className={`py-3 ${isLargeText ? "w-full" : "flex-1"}`}>
            <TagBadges tags={day.mainTags} isSingleLine />
          </View>
        )}
        {/* The key keeps a recycled card from showing the progress of another day. */}
        <DayReportButton key={day.date} project={project} date={day.date} aria-label={`Make report of ${title}`} />
      </View>
    </Card>
  );
}
