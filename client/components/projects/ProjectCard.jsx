import { useRouter } from "expo-router";
import { View } from "react-native";

import { PendingCountBadge } from "./PendingCountBadge";
import { ProjectCover } from "./ProjectCover";
import { useProjectSummary } from "../../hooks/projects/useProjectSummary";
import { useIsLargeText } from "../../hooks/useIsLargeText";
import { formatRelativeTime } from "../../utils/dates";
import { formatCount, formatNumber, joinDetails } from "../../utils/text";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function ProjectCard({ project }) {
  const router = useRouter();
  const isLargeText = useIsLargeText();
  const { coverPhoto, photoCount, pendingCount, lastActivityAt } = useProjectSummary(project);
  const lastActivity = formatRelativeTime(lastActivityAt);
  const isViewer = project.role === "viewer";
  const badges = (pendingCount > 0 || isViewer) && (
    <View className={`gap-1 ${isLargeText ? "mt-1 flex-row" : "items-end"}`}>
      <PendingCountBadge count={pendingCount} />
      {isViewer && <Badge label="Viewer" />}
    </View>
  );

  return (
    <Card className="flex-row items-center gap-3 p-2.5" onPress={() => router.navigate(`/projects/${project.id}`)}>
      <ProjectCover photo={coverPhoto} className="h-[76px] w-[76px] rounded-lg" />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" numberOfLines={3}>
          {project.name}
        </Text>
        {project.address && (
          <Text variant="secondary" color="muted" numberOfLines={1}>
            {project.address}
          </Text>
        )}
        <View
          role="img"
          aria-label={`${formatCount(photoCount, "photo")}, ${lastActivity}`}
          className="mt-1 flex-row items-center gap-1.5"
        >
          <Icon name="images-outline" size={15} color="muted" />
          <Text variant="secondary" color="muted" className="shrink">
            {joinDetails(formatNumber(photoCount), lastActivity)}
          </Text>
        </View>
        {isLargeText && badges}
      </View>
      {!isLargeText && badges}
    </Card>
  );
}
