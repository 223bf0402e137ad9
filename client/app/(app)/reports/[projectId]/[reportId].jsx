import { useLocalSearchParams } from "expo-router";

import { Screen } from "../../../../components/app/Screen";
import { ProjectLoader } from "../../../../components/projects/ProjectLoader";
import { ReportPageSkeleton } from "../../../../components/reportViewer/ReportPages";
import { ReportViewer } from "../../../../components/reportViewer/ReportViewer";

export default function ReportViewerScreen() {
  const { reportId } = useLocalSearchParams();
  return (
    <Screen>
      <ProjectLoader title="Report" skeleton={<ReportPageSkeleton />}>
        {(project) => <ReportViewer project={project} reportId={reportId} />}
      </ProjectLoader>
    </Screen>
  );
}
