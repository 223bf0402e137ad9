import { createQueryPersistence } from "./queryPersistence";
import { createThumbnailCache } from "./thumbnailCache";
import { getProjectKey, isPhotoListKey, PROJECT_LIST_KEY } from "../../api/queryKeys";
import { getUserDirectory } from "../../utils/storagePaths";

/** The server's data that the app shows without a connection: recent queries and their thumbnails. */
export function createOfflineCache({
  adapters,
  userId,
  http,
  queryClient,
  downloadFile,
  uploadQueue,
  uploadQueueStore,
}) {
  const { files, imageCache } = adapters;
  const { records } = uploadQueueStore.getState();
  const directory = `${getUserDirectory(userId)}/cache`;
  const thumbnailCache = createThumbnailCache({ files, http, directory: `${directory}/thumbnails`, downloadFile });
  const queryPersistence = createQueryPersistence({
    files,
    path: `${directory}/queries.json`,
    queryClient,
    onSaved: keepThumbnails,
  });

  const listProjects = () => queryClient.getQueryData(PROJECT_LIST_KEY) ?? [];

  function keepThumbnails(queryEntries) {
    const coverPhotos = listProjects().flatMap((project) => project.coverPhoto ?? []);
    const listedPhotos = queryEntries
      .filter(({ queryKey }) => isPhotoListKey(queryKey))
      .flatMap(({ data }) => data.pages.flatMap((page) => page.items));
    thumbnailCache.keepThumbnails(
      [...coverPhotos, ...listedPhotos].filter((photo) => !records[photo.currentVersionId]),
    );
  }

  /** Deletes everything from the project that the server has. Pending uploads stay. */
  function purgeProject(projectId) {
    const queries = queryClient.getQueryCache().getAll();
    // The queries of a photo or a report are keyed by its own id, and their data names the project.
    const hasProjectData = ({ state }) => JSON.stringify(state.data ?? null).includes(`"projectId":"${projectId}"`);
    const keyPrefixes = queries.filter(hasProjectData).map(({ queryKey }) => queryKey.slice(0, 2));
    for (const queryKey of [getProjectKey(projectId), ...keyPrefixes]) {
      queryClient.removeQueries({ queryKey, type: "inactive" });
      queryClient.resetQueries({ queryKey });
    }
    return Promise.all([uploadQueue.deleteUploadedProjectCopies(projectId), imageCache.clearImages()]);
  }

  /** Purges each project that leaves the project list. Returns a stop function. */
  function watchProjectList() {
    let knownProjects = listProjects();
    return queryClient.getQueryCache().subscribe(({ query, action }) => {
      if (query.queryKey[0] !== PROJECT_LIST_KEY[0] || action?.type !== "success") return;
      const previousProjects = knownProjects;
      knownProjects = listProjects();
      const knownIds = new Set(knownProjects.map((project) => project.id));
      previousProjects.filter(({ id }) => !knownIds.has(id)).forEach(({ id }) => purgeProject(id));
      // The camera cannot start offline without this list, so it is saved without delay.
      queryPersistence.saveQueries();
    });
  }

  return {
    findThumbnailPath: thumbnailCache.findPath,
    loadCache: () => Promise.all([queryPersistence.restoreQueries(), thumbnailCache.loadPaths()]),
    deleteCache: () => Promise.all([files.deleteDirectory(directory), imageCache.clearImages()]),

    /** Returns a stop function. */
    start() {
      const stopFunctions = [queryPersistence.start(), watchProjectList(), thumbnailCache.cancelDownloads];
      return () => stopFunctions.forEach((stopService) => stopService());
    },
  };
}
