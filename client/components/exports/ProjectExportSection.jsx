import { useRouter } from "expo-router";

import { hasPermission } from "../../utils/permissions";
import { RowGroup } from "../ui/RowGroup";
import { SettingsRow } from "../ui/SettingsRow";

export function ProjectExportSection({ project }) {
  const router = useRouter();
  if (!hasPermission(project, "exportProject")) return null;
  return (
    <RowGroup title="Export">
      <SettingsRow
        icon="download-outline"
        label="Export project"
        description="Photos, history and reports in one ZIP"
        onPress={() => router.navigate({ pathname: "/export", params: { projectId: project.id } })}
      />
    </RowGroup>
  );
}
