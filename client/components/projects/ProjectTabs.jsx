import { useLocalSearchParams, useRouter } from "expo-router";

import { hasPermission } from "../../utils/permissions";
import { OfflineBanner } from "../app/OfflineBanner";
import { DailyLog } from "../dailyLog/DailyLog";
import { DriveSyncAlert } from "../drives/DriveSyncAlert";
import { ProjectGallery } from "../gallery/ProjectGallery";
import { ProjectMembers } from "../members/ProjectMembers";
import { ProjectReports } from "../reports/ProjectReports";
import { SubTabs } from "../ui/SubTabs";

const PROJECT_TABS = [
  { name: "photos", label: "Photos", icon: "images-outline", permission: "view", Content: ProjectGallery },
  { name: "daily-log", label: "Daily Log", icon: "calendar-outline", permission: "view", Content: DailyLog },
  { name: "reports", label: "Reports", icon: "document-text-outline", permission: "view", Content: ProjectReports },
  { name: "members", label: "Members", icon: "people-outline", permission: "manageMembers", Content: ProjectMembers },
];

/** The sub-tabs that the user's role has. The route's `tab` parameter selects one. */
export function ProjectTabs({ project }) {
  const router = useRouter();
  const { tab: tabName } = useLocalSearchParams();
  const tabs = PROJECT_TABS.filter(({ permission }) => hasPermission(project, permission));
  const { name, Content } = tabs.find((tab) => tab.name === tabName) ?? tabs[0];
  return (
    <>
      {tabs.length > 1 && <SubTabs tabs={tabs} selectedName={name} onSelect={(tab) => router.setParams({ tab })} />}
      <OfflineBanner />
      <DriveSyncAlert project={project} />
      <Content project={project} />
    </>
  );
}
