import { useRouter } from "expo-router";

import { GallerySkeleton } from "./GallerySkeleton";
import { PhotoGrid } from "./PhotoGrid";
import { useGalleryPhotos } from "../../hooks/useGalleryPhotos";
import { usePullToRefresh } from "../../hooks/usePullToRefresh";
import { hasPermission } from "../../utils/permissions";
import { EmptyState } from "../ui/EmptyState";
import { PagedListFooter } from "../ui/PagedListFooter";
import { QueryFallback } from "../ui/QueryFallback";

export function ProjectGallery({ project }) {
  const router = useRouter();
  const { query, photos, dayCounts, loadNextPage } = useGalleryPhotos(project.id);
  const refreshProps = usePullToRefresh(query.refetch);

  if (photos.length > 0) {
    return (
      <PhotoGrid
        photos={photos}
        dayCounts={dayCounts}
        ListFooterComponent={<PagedListFooter query={query} errorMessage="Some photos couldn’t be loaded." />}
        onPhotoPress={(photo) => router.navigate(`/photos/${photo.id}`)}
        onEndReached={loadNextPage}
        onEndReachedThreshold={1.5}
        {...refreshProps}
      />
    );
  }
  if (!query.data) return <QueryFallback query={query} subject="the photos" skeleton={<GallerySkeleton />} />;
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
