import { useQuery } from "@tanstack/react-query";

import { listPhotoEvents } from "../../api/photoHistory";
import { getPhotoKey } from "../../api/queryKeys";
import { useUserServices } from "../useSession";

export function usePhotoHistory(photoId) {
  const { http } = useUserServices();
  return useQuery({
    queryKey: getPhotoKey(photoId, "history"),
    queryFn: () => listPhotoEvents(http, photoId),
    staleTime: 0,
  });
}
