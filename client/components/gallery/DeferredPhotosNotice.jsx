import { useEffect, useState } from "react";
import { View } from "react-native";

import { useUserServices } from "../../hooks/useSession";
import { deferNewPhotos } from "../../services/photos/galleryQueries";
import { isFilterEmpty } from "../../utils/gallery/photoFilter";
import { formatCount } from "../../utils/text";
import { Chip } from "../ui/Chip";

/** While it is mounted, new photos are counted instead of loaded, so that a scrolled grid does not shift. */
export function DeferredPhotosNotice({ project, filter, onPress }) {
  const { queryClient } = useUserServices();
  const [initialPhotoCount] = useState(project.photoCount);
  const newPhotoCount = project.photoCount - initialPhotoCount;

  useEffect(() => deferNewPhotos(queryClient, project.id, filter), [filter, project.id, queryClient]);

  // The project's count does not say whether the new photos match a filter.
  if (newPhotoCount <= 0 || !isFilterEmpty(filter)) return null;
  return (
    <View aria-live="polite" className="absolute top-12 self-center">
      <Chip label={formatCount(newPhotoCount, "new photo")} icon="arrow-up" isSelected onPress={onPress} />
    </View>
  );
}
