import { useMutation, useQuery } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { getExportFileUrl, listExports, startAccountExport, startProjectExport } from "../../api/dataExports";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

const EXPORT_LIST_KEY = ["exportList"];
const PROGRESS_INTERVAL_MS = 1000;

/** The export of a project, or of the account when `projectId` is null. `data` is null when there is none. */
export function useDataExport(projectId) {
  const { http } = useUserServices();
  const findExport = (dataExports) => dataExports?.find((item) => item.projectId === projectId) ?? null;
  return useQuery({
    queryKey: EXPORT_LIST_KEY,
    queryFn: () => listExports(http),
    select: findExport,
    staleTime: 0,
    refetchInterval: ({ state }) => findExport(state.data)?.status === "pending" && PROGRESS_INTERVAL_MS,
  });
}

export function useStartExport(projectId) {
  const { http, queryClient } = useUserServices();
  return useMutation({
    mutationFn: () => (projectId ? startProjectExport(http, projectId) : startAccountExport(http)),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: EXPORT_LIST_KEY }),
  });
}

/** Downloads a ready export once, and opens the share sheet for it. Unmounting cancels the download. */
export function useExportDownload({ id, fileName, sizeBytes }) {
  const { files, sharing } = useAdapters();
  const { http, temporaryFiles } = useUserServices();
  const [progress, setProgress] = useState(0);
  const [downloadedPath, setDownloadedPath] = useState(null);
  const abortControllerRef = useRef(null);

  useEffect(() => () => abortControllerRef.current?.abort(), []);

  async function downloadFile() {
    if (files.getFreeBytes() < sizeBytes) {
      throw Object.assign(new Error(`not enough free space: sizeBytes=${sizeBytes}`), { code: "insufficient_space" });
    }
    setProgress(0);
    abortControllerRef.current = new AbortController();
    const { signal } = abortControllerRef.current;
    return temporaryFiles.download({ url: getExportFileUrl(http, id), fileName, signal, onProgress: setProgress });
  }

  const { mutate, reset, error, isPending } = useMutation({
    async mutationFn() {
      const path = downloadedPath ?? (await downloadFile());
      setDownloadedPath(path);
      await sharing.shareFile(files.getUri(path), { mimeType: "application/zip" });
    },
  });

  function cancelDownload() {
    reset();
    abortControllerRef.current?.abort();
  }

  const isDownloaded = downloadedPath !== null;
  return {
    saveFile: () => mutate(),
    cancelDownload,
    error,
    progress,
    isDownloaded,
    isDownloading: isPending && !isDownloaded,
  };
}
