import { EmptyGallery } from "./EmptyGallery";
import { FilteredPhotos } from "./FilteredPhotos";
import { useGalleryView } from "../../hooks/gallery/useGalleryView";
import { usePendingUploadCount } from "../../hooks/uploads/useUploadRecords";
import { isFilterEmpty } from "../../utils/gallery/photoFilter";
import { RecentlyDeletedButton } from "../deletedPhotos/RecentlyDeletedLinks";
import { FilterBar } from "../filters/FilterBar";
import { ProjectMap } from "../map/ProjectMap";

/** The Photos sub-tab. */
export function ProjectGallery({ project }) {
  const { filter, clearFilter, layout, scrollPositionRef } = useGalleryView();
  const hasPhotos = project.photoCount + usePendingUploadCount(project.id) > 0;
  const isFiltered = !isFilterEmpty(filter);

  if (layout === "map")
    return <ProjectMap project={project} filter={filter} header={<FilterBar project={project} />} />;
  return (
    <FilteredPhotos
      project={project}
      filter={filter}
      header={(hasPhotos || isFiltered) && <FilterBar project={project} />}
      footer={!isFiltered && <RecentlyDeletedButton project={project} />}
      emptyState={<EmptyGallery project={project} />}
      scrollPositionRef={scrollPositionRef}
      onClearFilter={isFiltered ? clearFilter : undefined}
    />
  );
}
