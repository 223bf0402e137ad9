import { useRouter } from "expo-router";
import { View } from "react-native";

import { PendingCountBadge } from "./PendingCountBadge";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { formatRelativeTime } from "../../utils/dates";
import { hasPermission } from "../../utils/permissions";
import { formatCount, joinDetails } from "../../utils/text";
import { PhotoImage } from "../photo/PhotoImage";
import { PhotoThumbnail } from "../photo/PhotoThumbnail";
import { Badge } from "../ui/Badge";
import { Card } from "../ui/Card";
import { IconButton } from "../ui/IconButton";
import { Text } from "../ui/Text";

/** The project whose site the user is on, with a shortcut to the camera. */
export function CurrentSiteCard({ project }) {
  const router = useRouter();
  const pendingCount = usePendingUploadCount(project.id);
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
            {joinDetails(
              formatCount(project.photoCount + pendingCount, "photo"),
              formatRelativeTime(project.lastActivityAt),
            )}
          </Text>
        </View>
        <View className={project.coverPhoto ? "aspect-[2/1]" : "h-28"}>
          <PhotoThumbnail photo={project.coverPhoto} icon="business-outline" className="flex-1" />
          {project.coverPhoto && <PhotoImage photo={project.coverPhoto} rendition="preview" />}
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
