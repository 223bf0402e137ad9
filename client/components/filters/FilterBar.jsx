import { ScrollView, View } from "react-native";

import { DateFilter } from "./DateFilter";
import { LayoutSwitch } from "./LayoutSwitch";
import { TagFilter } from "./TagFilter";
import { UploaderFilter } from "./UploaderFilter";
import { useGalleryView } from "../../hooks/gallery/useGalleryView";

export function FilterBar({ project }) {
  const { filter, changeFilter, layout, setLayout } = useGalleryView();
  return (
    <View className="flex-row items-center gap-2 pr-4 pt-2">
      <ScrollView horizontal showsHorizontalScrollIndicator={false} contentContainerClassName="gap-1.5 pl-4">
        <DateFilter range={{ startDate: filter.startDate, endDate: filter.endDate }} onChange={changeFilter} />
        <UploaderFilter
          projectId={project.id}
          uploaderIds={filter.uploaderIds}
          onChange={(uploaderIds) => changeFilter({ uploaderIds })}
        />
        <TagFilter projectId={project.id} tags={filter.tags} onChange={(tags) => changeFilter({ tags })} />
      </ScrollView>
      <LayoutSwitch layout={layout} onChange={setLayout} />
    </View>
  );
}
