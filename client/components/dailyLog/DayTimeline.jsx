import { useMemo } from "react";
import { View } from "react-native";

import { TimelineEntry } from "./TimelineEntry";
import { TimelineSkeleton } from "./TimelineSkeleton";
import { useDayPhotos } from "../../hooks/gallery/useDayPhotos";
import { usePhotoSelection } from "../../hooks/gallery/usePhotoSelection";
import { useOpenPhoto } from "../../hooks/photos/useOpenPhoto";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatTimeSpan, groupTimelineEntries } from "../../utils/gallery/dayTimeline";
import { formatCount } from "../../utils/text";
import { DayReportButton } from "../reports/DayReportButton";
import { SelectionActionBar } from "../selection/SelectionActionBar";
import { SelectionHeader } from "../selection/SelectionHeader";
import { Card } from "../ui/Card";
import { EmptyState } from "../ui/EmptyState";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";
import { RowText } from "../ui/RowText";
import { Text } from "../ui/Text";
import { VirtualList } from "../ui/VirtualList";

function DaySummary({ project, localDate, photos }) {
  const names = [...new Map(photos.map((photo) => [photo.uploaderId, photo.uploaderName])).values()];
  const timeSpan = formatTimeSpan(photos[0].capturedAt, photos.at(-1).capturedAt);
  return (
    <View className="w-full max-w-content self-center px-4 pb-5 pt-2">
      <Card className="gap-1 p-3">
        <View className="flex-row">
          <RowText
            label={formatCount(photos.length, "photo")}
            description={timeSpan}
            accessory={<DayReportButton project={project} date={localDate} variant="primary" />}
          />
        </View>
        <Text variant="secondary" color="text-secondary" numberOfLines={3}>
          By {names.join(", ")}
        </Text>
      </Card>
    </View>
  );
}

/** The photos of one day, from the first to the last. */
export function DayTimeline({ project, localDate }) {
  const { query, photos, isLoading } = useDayPhotos(project.id, localDate);
  const entries = useMemo(() => groupTimelineEntries(photos), [photos]);
  const selection = usePhotoSelection({ photos });
  const openPhoto = useOpenPhoto({ photos });
  const refreshProps = usePullToRefresh(query.refetch);

  if (isLoading) return <TimelineSkeleton />;
  if (photos.length === 0) {
    return query.data ? (
      <EmptyState
        icon="calendar-outline"
        title="No photos on this day"
        message="They may have been moved or deleted."
      />
    ) : (
      <QueryFallback query={query} subject="this day" skeleton={<TimelineSkeleton />} />
    );
  }
  return (
    <>
      <SelectionHeader selection={selection} />
      <VirtualList
        data={entries}
        renderItem={({ item, index }) => (
          <TimelineEntry
            photos={item}
            isLast={index === entries.length - 1}
            selection={selection}
            onPhotoPress={openPhoto}
          />
        )}
        keyExtractor={([firstPhoto]) => firstPhoto.id}
        ListHeaderComponent={<DaySummary project={project} localDate={localDate} photos={photos} />}
        ListFooterComponent={<PagedListFooter query={query} errorMessage="Some photos couldn’t be loaded." />}
        {...refreshProps}
      />
      <SelectionActionBar selection={selection} />
    </>
  );
}
