import { startLiveUpdates } from "./cache/liveUpdates";
import { createOfflineCache } from "./cache/offlineCache";
import { createQueryClient } from "./cache/queryCache";
import { createQueryRefresher } from "./cache/queryRefresher";
import { cacheUploadedVersion } from "./cache/versionCache";
import { createFileDownloader } from "./fileDownloader";
import { createTemporaryFiles } from "./temporaryFiles";
import { startLocalCleanup } from "./uploads/localCleanup";
import { createQuotaWatcher } from "./uploads/quotaWatcher";
import { createUploadServices } from "./uploads/uploadServices";
import { getPhotoKey } from "../api/queryKeys";
import { createPreferencesStore } from "../store/preferencesStore";
import { createReportDraftStore } from "../store/reportDraftStore";
import { getUserDirectory } from "../utils/storagePaths";
import { isOriginal } from "../utils/uploads/uploadRecords";

/** Everything that belongs to one signed-in user. No instance is shared, so one account never sees another's data. */
export function createUserServices({ adapters, user, http, tokenManager }) {
  const { files, keyValueStorage } = adapters;
  const userId = user.id;
  const preferencesStore = createPreferencesStore({ keyValueStorage, userId });
  const reportDraftStore = createReportDraftStore({ files, userId });
  const queryClient = createQueryClient();
  const queryRefresher = createQueryRefresher(queryClient);
  const downloadFile = createFileDownloader({ files, tokenManager });
  const temporaryFiles = createTemporaryFiles({ adapters, userId, downloadFile });
  const uploadServices = createUploadServices({ adapters, userId, http, queryClient, onUploaded: handleUploaded });
  const { capturePipeline, editQueue, editQueueStore, uploadQueue, uploadWorker } = uploadServices;
  const offlineCache = createOfflineCache({ adapters, userId, http, queryClient, downloadFile, ...uploadServices });
  const quotaWatcher = createQuotaWatcher({ http, queryClient, ...uploadServices });
  let stopFunctions = [];

  const stopServices = () => stopFunctions.splice(0).forEach((stopService) => stopService());

  function handleUploaded(record) {
    if (!isOriginal(record)) cacheUploadedVersion(queryClient, record);
    queryClient.invalidateQueries({ queryKey: getPhotoKey(record.photoId) });
    queryRefresher.refreshProject(record.projectId);
  }

  return {
    user,
    http,
    tokenManager,
    queryClient,
    preferencesStore,
    reportDraftStore,
    ...uploadServices,
    offlineCache,
    quotaWatcher,
    temporaryFiles,

    async start() {
      await Promise.all([
        preferencesStore.persist.rehydrate(),
        reportDraftStore.getState().loadDrafts(),
        uploadQueue.loadRecords(),
        editQueueStore.getState().loadEdits(),
        offlineCache.loadCache(),
        temporaryFiles.deleteAll(),
      ]);
      stopFunctions = [
        tokenManager.start(),
        offlineCache.start(),
        capturePipeline.start(),
        editQueue.start(),
        uploadWorker.start(),
        quotaWatcher.start(),
        startLocalCleanup(uploadQueue),
        startLiveUpdates({ http, tokenManager, queryRefresher }),
        queryRefresher.stop,
      ];
    },

    stop() {
      stopServices();
      queryClient.clear();
    },

    /** Deletes what the phone has downloaded from the server. Captures and edits stay. */
    deleteCachedData: () => Promise.allSettled([offlineCache.deleteCache(), temporaryFiles.deleteAll()]),

    /** Stops the services and deletes everything of the user's on this phone, including pending uploads. */
    async deleteLocalData() {
      stopServices();
      // Otherwise an aborted upload would store its record again after the deletion.
      await uploadQueue.deletePendingRecords();
      await keyValueStorage.deleteValues(`${getUserDirectory(userId)}/`);
      await files.deleteDirectory(getUserDirectory(userId));
    },
  };
}
