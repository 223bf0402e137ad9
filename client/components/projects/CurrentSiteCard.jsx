import { useRouter } from "expo-router";
import { View } from "react-native";

import { PendingCountBadge } from "./PendingCountBadge";
import { ProjectCover } from "./ProjectCover";
import { useProjectSummary } from "../../hooks/projects/useProjectSummary";
import { formatRelativeTime } from "../../utils/dates";
import { hasPermission } from "../../utils/permissions";
import { formatCount, joinDetails } from "../../utils/text";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

/** The project whose site the user is on, with a shortcut to the camera. */
export function CurrentSiteCard({ project }) {
  const router = useRouter();
  const { coverPhoto, photoCount, pendingCount, lastActivityAt } = useProjectSummary(project);
  const canCapture = hasPermission(project, "capture");

  return (
    <View>
      {/* The reversed column lets a screen reader start with the name. */}
      <Card className="flex-col-reverse" onPress={() => router.navigate(`/projects/${project.id}`)}>
        <View className={`min-h-[76px] justify-center py-3 pl-3.5 ${canCapture ? "pr-20" : "pr-3.5"}`}>
          <Text variant="cardTitle" numberOfLines={2}>
            {project.name}
          </Text>
          <Text variant="secondary" color="muted">
            {joinDetails(formatCount(photoCount, "photo"), formatRelativeTime(lastActivityAt))}
          </Text>
        </View>
        <View>
          <ProjectCover photo={coverPhoto} isLarge className={coverPhoto ? "aspect-[2/1] w-full" : "h-32 pt-4"} />
          <View className="absolute inset-x-3 top-3 flex-row justify-between gap-2">
            <Badge tone="success" icon="location" label="You’re on this site" />
            <PendingCountBadge count={pendingCount} />
          </View>
        </View>
      </Card>
      {canCapture && (
        <IconButton
          icon="camera"
          label="Take a photo here"
          color="on-accent"
          size={22}
          className="absolute bottom-3.5 right-3.5 bg-accent"
          onPress={() => router.navigate({ pathname: "/camera", params: { viewedProjectId: project.id } })}
        />
      )}
    </View>
  );
}
