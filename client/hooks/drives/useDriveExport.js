import { skipToken, useMutation, useQuery } from "@tanstack/react-query";
import { useState } from "react";

import { createDriveExport, getDriveExport } from "../../api/drives";
import { useUserServices } from "../useSession";

const POLL_INTERVAL_MS = 1000;

/**
 * `mutation.mutate(destination)` starts or repeats an export. `driveExport` is null until the server has accepted one,
 * and then follows every attempt until `clearExport()`.
 */
export function useDriveExport(reportId) {
  const { http } = useUserServices();
  const [isStarted, setIsStarted] = useState(false);
  const mutation = useMutation({
    mutationFn: (destination) => createDriveExport(http, reportId, destination),
    onSuccess: () => setIsStarted(true),
  });
  const exportId = mutation.data?.id;
  const query = useQuery({
    queryKey: ["driveExport", exportId],
    queryFn: exportId ? () => getDriveExport(http, exportId) : skipToken,
    initialData: { status: "pending" },
    refetchInterval: ({ state }) => state.data.status === "pending" && state.error?.status !== 404 && POLL_INTERVAL_MS,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  // Any other error of the query says nothing about the export, which continues on the server.
  const error = query.error?.status === 404 ? query.error : mutation.error;
  const attempt = error ? { status: "failed", errorCode: error.code } : query.data;
  return { mutation, driveExport: isStarted ? attempt : null, clearExport: () => setIsStarted(false) };
}
