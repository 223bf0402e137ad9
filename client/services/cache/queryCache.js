import { QueryClient } from "@tanstack/react-query";

import { replaceCachedPhotos } from "./photoListCache";
import { getPhotoKey, getProjectKey, isPhotoListKey, PROJECT_LIST_KEY } from "../../api/queryKeys";

const STALE_TIME_MS = 30_000;
// What leaves memory also leaves the offline cache.
const GC_TIME_MS = 14 * 24 * 60 * 60 * 1000;

export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        gcTime: GC_TIME_MS,
        retry: (failureCount, error) => failureCount < 1 && error.isTransient,
      },
      // The default would pause a mutation while offline, with its button showing progress indefinitely.
      mutations: { networkMode: "always" },
    },
  });
}

/** Refetches the project list and the data inside the project. */
export function invalidateProject(queryClient, projectId) {
  return Promise.all([
    queryClient.invalidateQueries({ queryKey: PROJECT_LIST_KEY }),
    queryClient.invalidateQueries({ queryKey: getProjectKey(projectId) }),
  ]);
}

/** Adds `project` to the cached project list, or replaces it there. */
export async function updateCachedProject(queryClient, project) {
  // The response to an earlier request would undo the change.
  await queryClient.cancelQueries({ queryKey: PROJECT_LIST_KEY });
  queryClient.setQueryData(PROJECT_LIST_KEY, (projects = []) =>
    projects.some(({ id }) => id === project.id)
      ? projects.map((item) => (item.id === project.id ? project : item))
      : [project, ...projects],
  );
  invalidateProject(queryClient, project.id);
}

/** Replaces `photo` in its own query and in every cached photo list. */
export function updateCachedPhoto(queryClient, photo) {
  queryClient.setQueryData(getPhotoKey(photo.id), photo);
  replaceCachedPhotos(queryClient, [photo]);
}

/** Searches the cached photo lists of every project. */
export function findCachedPhoto(queryClient, photoId) {
  return queryClient
    .getQueriesData({ predicate: ({ queryKey }) => isPhotoListKey(queryKey) })
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((photo) => photo.id === photoId);
}
