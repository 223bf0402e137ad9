import { useMutation } from "@tanstack/react-query";
import { useEffect, useRef, useState } from "react";

import { getReportPdfUrl } from "../../api/reports";
import { useAdapters } from "../useAdapters";
import { useUserServices } from "../useSession";

/** A mutation that downloads the PDF into private storage and opens the share sheet. `progress` is from 0 to 1. */
export function useSharePdf(report, fileName) {
  const { files, sharing } = useAdapters();
  const { http, temporaryFiles } = useUserServices();
  const [progress, setProgress] = useState(0);
  const abortControllerRef = useRef(null);

  // The share sheet must not open over another screen.
  useEffect(() => () => abortControllerRef.current?.abort(), []);

  const mutation = useMutation({
    async mutationFn() {
      setProgress(0);
      abortControllerRef.current = new AbortController();
      const path = await temporaryFiles.download({
        url: getReportPdfUrl(http, report.id),
        fileName,
        signal: abortControllerRef.current.signal,
        onProgress: setProgress,
      });
      await sharing.shareFile(files.getUri(path), { mimeType: "application/pdf" });
    },
  });

  return { ...mutation, progress };
}
