import { View } from "react-native";

import { useRestoreProject } from "../../hooks/projects/useDeletedProjects";
import { formatShortDate } from "../../utils/dates";
import { getErrorMessage } from "../../utils/errorMessages";
import { canUpgradeResolve } from "../../utils/plans/planLimits";
import { formatCount, joinDetails } from "../../utils/text";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Card } from "../ui/Card";
import { RowText } from "../ui/RowText";

export function DeletedProjectCard({ project }) {
  const { mutate: restoreProject, error, isPending } = useRestoreProject(project.id);
  const description = joinDetails(
    formatCount(project.photoCount, "photo"),
    `Kept until ${formatShortDate(project.purgeAt)}`,
  );
  return (
    <Card className="gap-3 p-3.5">
      <View className="flex-row">
        <RowText
          label={project.name}
          description={description}
          accessory={
            <Button
              label="Restore"
              aria-label={`Restore ${project.name}`}
              isCompact
              isLoading={isPending}
              onPress={() => restoreProject()}
            />
          }
        />
      </View>
      {error && !canUpgradeResolve(error.code) && <Banner message={getErrorMessage(error)} />}
    </Card>
  );
}
