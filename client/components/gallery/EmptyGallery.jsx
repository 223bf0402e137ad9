import { useRouter } from "expo-router";

import { useGalleryView } from "../../hooks/gallery/useGalleryView";
import { isFilterEmpty } from "../../utils/gallery/photoFilter";
import { hasPermission } from "../../utils/permissions";
import { EmptyState } from "../ui/EmptyState";

export function EmptyGallery({ project }) {
  const router = useRouter();
  const { filter, clearFilter } = useGalleryView();

  if (!isFilterEmpty(filter)) {
    return (
      <EmptyState
        icon="funnel-outline"
        title="No photos match"
        message="Try other dates, people or tags."
        action={{ label: "Clear filters", onPress: clearFilter }}
      />
    );
  }
  if (!hasPermission(project, "capture")) {
    return <EmptyState icon="images-outline" title="No photos yet" message="The crew’s photos will show up here." />;
  }
  return (
    <EmptyState
      icon="camera-outline"
      title="No photos yet"
      message="Every photo you take is stamped with the time and place, and filed here by day."
      action={{
        label: "Take a photo",
        icon: "camera",
        onPress: () => router.navigate({ pathname: "/camera", params: { selectedProjectId: project.id } }),
      }}
    />
  );
}
