import { useCaptureAction } from "../../hooks/gallery/useCaptureAction";
import { useGalleryView } from "../../hooks/gallery/useGalleryView";
import { isFilterEmpty } from "../../utils/gallery/photoFilter";
import { RecentlyDeletedButton } from "../deletedPhotos/RecentlyDeletedLinks";
import { EmptyState } from "../ui/EmptyState";

export function EmptyGallery({ project }) {
  const captureAction = useCaptureAction(project);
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
  if (!captureAction) {
    return <EmptyState icon="images-outline" title="No photos yet" message="The crew’s photos will show up here." />;
  }
  return (
    <EmptyState
      icon="camera-outline"
      title="No photos yet"
      message="Each one is stamped and filed by day."
      action={captureAction}
    >
      <RecentlyDeletedButton project={project} />
    </EmptyState>
  );
}
