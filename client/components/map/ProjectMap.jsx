import { useState } from "react";
import { View } from "react-native";

import { MapPhotoList } from "./MapPhotoList";
import { PhotoMap } from "./PhotoMap";

/** The map under `header`. A list of some of its photos covers both, and the map keeps its position beneath. */
export function ProjectMap({ project, filter, header }) {
  const [photoList, setPhotoList] = useState(null);
  return (
    <View className="flex-1">
      {/* A collapsable view would exist only while it is hidden, and each change would reparent the map. */}
      <View collapsable={false} aria-hidden={photoList !== null} className="flex-1 gap-2">
        {header}
        <PhotoMap key={JSON.stringify(filter)} project={project} filter={filter} onOpenList={setPhotoList} />
      </View>
      {photoList && (
        <MapPhotoList
          project={project}
          title={photoList.title}
          filter={photoList.filter}
          onClose={() => setPhotoList(null)}
        />
      )}
    </View>
  );
}
