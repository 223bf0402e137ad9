import { useMemo } from "react";

import { useCurrentUser } from "../useCurrentUser";
import { useUploadRecords } from "./useUploadRecords";
import { toLocalPhoto } from "../../utils/gallery/galleryItems";
import { matchesFilter } from "../../utils/gallery/photoFilter";

/** The photos of a project that this phone took and still has, and that match `filter`. */
export function useLocalPhotos(projectId, filter) {
  const user = useCurrentUser();
  const records = useUploadRecords(projectId);
  return useMemo(
    () => records.map((record) => toLocalPhoto(record, user)).filter((photo) => matchesFilter(photo, filter)),
    [filter, records, user],
  );
}
