import { useEffect, useRef, useState } from "react";

import { GalleryViewContext } from "../../hooks/gallery/useGalleryView";
import { useUserServices } from "../../hooks/useSession";
import { trimGalleryPages } from "../../services/photos/galleryQueries";
import { EMPTY_FILTER, updateFilter } from "../../utils/gallery/photoFilter";

/**
 * Keeps the gallery's filter, layout and scroll position while other sub-tabs are shown. They end with the project's
 * screen, so that a forgotten filter never hides a new photo.
 */
export function GalleryViewProvider({ projectId, children }) {
  const { queryClient } = useUserServices();
  const [filter, setFilter] = useState(EMPTY_FILTER);
  const [layout, setLayout] = useState("grid");
  const scrollPositionRef = useRef(null);

  useEffect(() => () => trimGalleryPages(queryClient, projectId), [projectId, queryClient]);

  function replaceFilter(nextFilter) {
    scrollPositionRef.current = null;
    setFilter(nextFilter);
  }

  const changeFilter = (changes) => replaceFilter(updateFilter(filter, changes));
  const clearFilter = () => replaceFilter(EMPTY_FILTER);
  return (
    <GalleryViewContext value={{ filter, changeFilter, clearFilter, layout, setLayout, scrollPositionRef }}>
      {children}
    </GalleryViewContext>
  );
}
