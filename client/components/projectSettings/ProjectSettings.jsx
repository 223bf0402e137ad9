import { DeleteProjectRow } from "./DeleteProjectRow";
import { LeaveProjectRow } from "./LeaveProjectRow";
import { ProjectDetailsSection } from "./ProjectDetailsSection";
import { TransferOwnershipRow } from "./TransferOwnershipRow";
import { ROLES } from "../../utils/members/roles";
import { hasPermission } from "../../utils/permissions";
import { OfflineBanner } from "../app/OfflineBanner";
import { ScreenHeader } from "../app/ScreenHeader";
import { RecentlyDeletedSection } from "../deletedPhotos/RecentlyDeletedLinks";
import { DriveSyncSection } from "../drives/DriveSyncSection";
import { ProjectExportSection } from "../exports/ProjectExportSection";
import { ShareLinksSection } from "../sharing/ShareLinksSection";
import { RowGroup } from "../ui/RowGroup";
import { ScrollContent } from "../ui/ScrollContent";
import { SettingsRow } from "../ui/SettingsRow";

export function ProjectSettings({ project }) {
  const role = ROLES[project.role];
  return (
    <>
      <ScreenHeader title="Project settings" subtitle={project.name} />
      <OfflineBanner message="You’re offline. Changing settings needs a connection." />
      <ScrollContent>
        <ProjectDetailsSection project={project} />
        <DriveSyncSection project={project} />
        {hasPermission(project, "manageSharing") && <ShareLinksSection project={project} />}
        <RecentlyDeletedSection project={project} />
        <ProjectExportSection project={project} />
        <RowGroup title="Your role">
          <SettingsRow icon="person-outline" label={`You’re ${role.phrase}`} description={role.description} />
          {hasPermission(project, "transferOwnership") ? (
            <TransferOwnershipRow project={project} />
          ) : (
            <LeaveProjectRow project={project} />
          )}
          {hasPermission(project, "deleteProject") && <DeleteProjectRow project={project} />}
        </RowGroup>
      </ScrollContent>
    </>
  );
}
