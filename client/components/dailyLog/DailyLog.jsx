import { View } from "react-native";

import { DailyLogSkeleton } from "./DailyLogSkeleton";
import { DayCard } from "./DayCard";
import { useCaptureAction } from "../../hooks/gallery/useCaptureAction";
import { useDailyLog } from "../../hooks/gallery/useDailyLog";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { formatCount } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { EmptyState } from "../ui/EmptyState";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";
import { VirtualList } from "../ui/VirtualList";

const ROW_CLASS_NAME = "w-full max-w-content self-center px-4 pt-3";

function EmptyDailyLog({ project }) {
  const captureAction = useCaptureAction(project);
  return (
    <EmptyState
      icon="calendar-outline"
      title="No days logged yet"
      message="The log writes itself from the crew’s photos, one entry for each day."
      action={captureAction}
    />
  );
}

function PendingPhotosBanner({ project }) {
  const pendingCount = usePendingUploadCount(project.id);
  if (pendingCount === 0) return null;
  const message = `${formatCount(pendingCount, "photo")} on this phone will join the log after uploading.`;
  return (
    <View className={ROW_CLASS_NAME}>
      <Banner tone="warning" icon="time" message={message} />
    </View>
  );
}

export function DailyLog({ project }) {
  const { query, days, loadNextPage } = useDailyLog(project);
  const refreshProps = usePullToRefresh(query.refetch);

  if (!query.data && !project.isPending) {
    return <QueryFallback query={query} subject="the daily log" skeleton={<DailyLogSkeleton />} />;
  }
  if (days.length === 0) {
    return (
      <>
        <PendingPhotosBanner project={project} />
        <EmptyDailyLog project={project} />
      </>
    );
  }
  return (
    <VirtualList
      data={days}
      renderItem={({ item: day }) => (
        <View className={ROW_CLASS_NAME}>
          <DayCard project={project} day={day} />
        </View>
      )}
      keyExtractor={(day) => day.date}
      contentContainerStyle={{ paddingBottom: 16 }}
      ListHeaderComponent={<PendingPhotosBanner project={project} />}
      ListFooterComponent={<PagedListFooter query={query} errorMessage="Some days couldn’t be loaded." />}
      onEndReached={loadNextPage}
      onEndReachedThreshold={1.5}
      {...refreshProps}
    />
  );
}
