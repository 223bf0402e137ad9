import { createCapturePipeline } from "./capturePipeline";
import { createFileDownloader } from "./fileDownloader";
import { createQueryClient, invalidateProject } from "./queryCache";
import { createTemporaryFiles } from "./temporaryFiles";
import { createUploadWorker } from "./uploadWorker";
import { createPreferencesStore } from "../store/preferencesStore";
import { createReportDraftStore } from "../store/reportDraftStore";
import { createUploadQueueStore } from "../store/uploadQueueStore";

/** Everything that belongs to one signed-in user. No instance is shared, so one account never sees another's data. */
export function createUserServices({ adapters, user, http, tokenManager }) {
  const storeOptions = { keyValueStorage: adapters.keyValueStorage, userId: user.id };
  const preferencesStore = createPreferencesStore(storeOptions);
  const uploadQueueStore = createUploadQueueStore(storeOptions);
  const reportDraftStore = createReportDraftStore({ files: adapters.files, userId: user.id });
  const queryClient = createQueryClient();
  const capturePipeline = createCapturePipeline({ adapters, userId: user.id, uploadQueueStore });
  const uploadWorker = createUploadWorker({
    http,
    files: adapters.files,
    uploadQueueStore,
    onUploaded: (photo) => invalidateProject(queryClient, photo.projectId),
  });
  const downloadFile = createFileDownloader({ files: adapters.files, tokenManager });
  const temporaryFiles = createTemporaryFiles({ adapters, userId: user.id, downloadFile });
  let stopFunctions = [];

  return {
    user,
    http,
    tokenManager,
    queryClient,
    preferencesStore,
    reportDraftStore,
    uploadQueueStore,
    capturePipeline,
    uploadWorker,
    temporaryFiles,

    async start() {
      await Promise.all([
        preferencesStore.persist.rehydrate(),
        reportDraftStore.getState().loadDrafts(),
        uploadQueueStore.getState().loadRecords(),
      ]);
      stopFunctions = [tokenManager.start(), uploadWorker.start()];
    },

    stop() {
      stopFunctions.forEach((stopService) => stopService());
      queryClient.clear();
    },
  };
}
