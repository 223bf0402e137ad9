import { useInfiniteQuery, useMutation } from "@tanstack/react-query";

import { listDeletedPhotos } from "../../api/gallery";
import { getProjectKey } from "../../api/queryKeys";
import { SHORT_LIVED_QUERY_OPTIONS } from "../../services/photos/galleryQueries";
import { restorePhotos } from "../../services/photos/photoActions";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatCount } from "../../utils/text";
import { usePlanLimitHandler } from "../plans/usePaywall";
import { usePagedItems } from "../usePagedItems";
import { useUserServices } from "../useSession";
import { useToast } from "../useToast";

const RESTORE_ERROR_MESSAGES = { photo_not_found: "A photo that was deleted over 30 days ago can’t be restored." };

export function useDeletedPhotos(projectId) {
  const { http } = useUserServices();
  const query = useInfiniteQuery({
    ...SHORT_LIVED_QUERY_OPTIONS,
    queryKey: getProjectKey(projectId, "deletedPhotos"),
    queryFn: ({ pageParam: cursor }) => listDeletedPhotos(http, projectId, { cursor }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  });
  const { items: photos, loadNextPage } = usePagedItems(query);
  return { query, photos, loadNextPage };
}

/** `mutate(photos)` restores them, and reports the outcome in a toast. */
export function useRestorePhotos() {
  const services = useUserServices();
  const showToast = useToast();
  const handlePlanLimit = usePlanLimitHandler();
  return useMutation({
    mutationFn: (photos) => restorePhotos(services, photos),
    onSuccess: (_result, photos) => showToast({ message: `${formatCount(photos.length, "photo")} restored` }),
    onError(error) {
      showToast({ message: getErrorMessage(error, RESTORE_ERROR_MESSAGES), isError: true });
      handlePlanLimit(error);
    },
  });
}
