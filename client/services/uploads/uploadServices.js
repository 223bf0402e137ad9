import { createEditQueue } from "./editQueue";
import { createUploadQueue } from "./uploadQueue";
import { createUploadSender } from "./uploadSender";
import { createUploadWorker } from "./uploadWorker";
import { createEditQueueStore } from "../../store/editQueueStore";
import { createUploadQueueStore } from "../../store/uploadQueueStore";
import { createCapturePipeline } from "../capture/capturePipeline";

/** The stores and services that carry one user's captures, versions and edits to the server. */
export function createUploadServices({ adapters, userId, http, queryClient, onUploaded }) {
  const stores = {
    uploadQueueStore: createUploadQueueStore(),
    editQueueStore: createEditQueueStore({ keyValueStorage: adapters.keyValueStorage, userId }),
  };
  const uploadQueue = createUploadQueue({ adapters, userId, ...stores });

  function reportExhaustedUpload({ kind, sizeBytes }, { code, status }) {
    const error = new Error(`upload attempts exhausted: code=${code}, status=${status}`);
    adapters.crashReporter.reportError(error, { kind, sizeBytes });
  }

  return {
    ...stores,
    uploadQueue,
    capturePipeline: createCapturePipeline({ adapters, uploadQueue, ...stores }),
    editQueue: createEditQueue({ http, queryClient, uploadQueue, ...stores }),
    uploadWorker: createUploadWorker({
      ...stores,
      uploadQueue,
      sendRecord: createUploadSender({ adapters, http, uploadQueue }),
      onUploaded,
      onAttemptsExhausted: reportExhaustedUpload,
    }),
  };
}
