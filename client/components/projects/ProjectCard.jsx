import { useRouter } from "expo-router";
import { View } from "react-native";

import { PendingCountBadge } from "./PendingCountBadge";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { formatRelativeTime } from "../../utils/dates";
import { formatCount, formatNumber, joinDetails } from "../../utils/text";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { Icon } from "../ui/Icon";
import { Text } from "../ui/Text";

export function ProjectCard({ project }) {
  const router = useRouter();
  const pendingCount = usePendingUploadCount(project.id);
  const photoCount = project.photoCount + pendingCount;
  const lastActivity = formatRelativeTime(project.lastActivityAt);

  return (
    <Card className="flex-row items-center gap-3 p-2.5" onPress={() => router.navigate(`/projects/${project.id}`)}>
      <PhotoThumbnail photo={project.coverPhoto} icon="business-outline" className="h-[76px] w-[76px] rounded-lg" />
      <View className="flex-1 gap-0.5">
        <Text variant="cardTitle" numberOfLines={2}>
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
      </View>
      <View className="items-end gap-1">
        <PendingCountBadge count={pendingCount} />
        {project.role === "viewer" && <Badge label="Viewer" />}
      </View>
    </Card>
  );
}
