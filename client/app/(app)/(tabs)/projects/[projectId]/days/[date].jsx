import { isValid, parseISO } from "date-fns";
import { Redirect, useLocalSearchParams } from "expo-router";

import { OfflineBanner } from "../../../../../../components/app/OfflineBanner";
import { Screen } from "../../../../../../components/app/Screen";
import { ScreenHeader } from "../../../../../../components/app/ScreenHeader";
import { DayTimeline } from "../../../../../../components/dailyLog/DayTimeline";
import { TimelineSkeleton } from "../../../../../../components/dailyLog/TimelineSkeleton";
import { ProjectLoader } from "../../../../../../components/projects/ProjectLoader";
import { formatDayTitle } from "../../../../../../utils/gallery/dayTimeline";

export default function DayScreen() {
  const { projectId, date } = useLocalSearchParams();

  if (!isValid(parseISO(date))) return <Redirect href={`/projects/${projectId}?tab=daily-log`} />;
  return (
    <Screen hasTabBar>
      <ProjectLoader title={formatDayTitle(date)} skeleton={<TimelineSkeleton />}>
        {(project) => (
          <>
            <ScreenHeader title={formatDayTitle(date)} subtitle={project.name} />
            <OfflineBanner message="You’re offline. This day may have more photos." />
            <DayTimeline project={project} localDate={date} />
          </>
        )}
      </ProjectLoader>
    </Screen>
  );
}
