import { createContext, useContext } from "react";

export const GalleryViewContext = createContext(null);

/** `{ filter, changeFilter, clearFilter, layout, setLayout, scrollPositionRef }`. `layout` is "grid" or "map". */
export const useGalleryView = () => useContext(GalleryViewContext);
