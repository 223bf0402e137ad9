import { useCallback, useEffect, useState } from "react";

import { useIsScreenActive } from "../useDeviceState";

/**
 * The permission of the camera or location adapter. `status` is null until it is read, and is read again when the
 * user returns to the screen, possibly from the system settings.
 */
export function useDevicePermission(adapter, { shouldRequest = false } = {}) {
  const [status, setStatus] = useState(null);
  const isScreenActive = useIsScreenActive();

  const requestPermission = useCallback(async () => {
    const requestedStatus = await adapter.requestPermission();
    setStatus(requestedStatus);
    return requestedStatus;
  }, [adapter]);

  useEffect(() => {
    if (isScreenActive) adapter.getPermission().then(setStatus);
  }, [adapter, isScreenActive]);

  useEffect(() => {
    if (shouldRequest && status === "undetermined") adapter.requestPermission().then(setStatus);
  }, [adapter, shouldRequest, status]);

  return {
    status,
    isGranted: status === "granted",
    isRefused: status === "denied" || status === "blocked",
    requestPermission,
  };
}
