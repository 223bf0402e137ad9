import { useQuery } from "@tanstack/react-query";
import { useEffect, useState } from "react";

import { ApiError } from "../../api/ApiError";
import { getPhotoFileUrl } from "../../api/photos";
import { getPhotoKey } from "../../api/queryKeys";
import { decodeOriginal } from "../../services/editor/versionRenderer";
import { loadFontSet } from "../../services/images/imageText";
import { useUploadRecord } from "../uploads/useUploadRecords";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

const getDownloadKey = (photoId) => getPhotoKey(photoId, "originalFile");

/** The `path` of the original's file: this phone's own capture, else a download that lasts until the next launch. */
export function useOriginalFile(photo) {
  const { crypto, files } = useAdapters();
  const { http, temporaryFiles } = useUserServices();
  const record = useUploadRecord(photo.id);
  const [progress, setProgress] = useState(0);

  async function downloadOriginal({ signal }) {
    const url = getPhotoFileUrl(http, photo.id, { versionId: photo.id });
    const path = await temporaryFiles.download({ url, fileName: "original.jpg", signal, onProgress: setProgress });
    // A captive portal answers a download with a page of its own.
    const sha256 = await crypto.computeSha256(await files.readBytes(path));
    if (sha256 === photo.sha256) return path;
    await files.deleteFile(path);
    throw new ApiError({
      code: "unexpected_response",
      detail: `sha256 mismatch: expected=${photo.sha256}, actual=${sha256}`,
    });
  }

  const query = useQuery({
    queryKey: getDownloadKey(photo.id),
    queryFn: downloadOriginal,
    enabled: !record,
    staleTime: "static",
    meta: { isPersisted: false },
  });

  return { query, progress, path: record?.sha256 ? record.localPath : query.data };
}

/** Decodes the file at `path`, and frees its pixels on unmount. `original` and `error` are absent while it loads. */
export function useDecodedOriginal(photoId, path) {
  const { crashReporter, files, imageFonts } = useAdapters();
  const { queryClient } = useUserServices();
  const [result, setResult] = useState({});

  useEffect(() => {
    let isMounted = true;
    let original;

    async function loadOriginal() {
      const [bytes, fontSet] = await Promise.all([files.readBytes(path), loadFontSet(imageFonts)]);
      if (!isMounted) return;
      original = decodeOriginal(bytes);
      setResult({ original, fontSet });
    }

    loadOriginal().catch((error) => {
      crashReporter.reportError(error);
      // The downloaded file may be missing or damaged, so the next attempt downloads it again.
      queryClient.removeQueries({ queryKey: getDownloadKey(photoId) });
      setResult({ error });
    });
    return () => {
      isMounted = false;
      original?.dispose();
    };
  }, [crashReporter, files, imageFonts, path, photoId, queryClient]);

  return result;
}
