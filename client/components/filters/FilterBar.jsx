import { View } from "react-native";

import { DateFilter } from "./DateFilter";
import { LayoutSwitch } from "./LayoutSwitch";
import { TagFilter } from "./TagFilter";
import { UploaderFilter } from "./UploaderFilter";
import { useGalleryView } from "../../hooks/gallery/useGalleryView";
import { isFilterEmpty } from "../../utils/gallery/photoFilter";

/** The chips wrap, so that an active filter is never out of view. */
export function FilterBar({ project }) {
  const { filter, changeFilter, layout, setLayout } = useGalleryView();
  return (
    <View className="flex-row items-start gap-2 px-4 pt-2">
      <View className="flex-1 flex-row flex-wrap gap-x-1.5">
        <DateFilter range={{ startDate: filter.startDate, endDate: filter.endDate }} onChange={changeFilter} />
        <UploaderFilter
          projectId={project.id}
          uploaderIds={filter.uploaderIds}
          onChange={(uploaderIds) => changeFilter({ uploaderIds })}
        />
        <TagFilter projectId={project.id} tags={filter.tags} onChange={(tags) => changeFilter({ tags })} />
      </View>
      <LayoutSwitch layout={layout} isFiltered={!isFilterEmpty(filter)} onChange={setLayout} />
    </View>
  );
}
