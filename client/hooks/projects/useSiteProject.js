import { useEffect, useState } from "react";

import { isFreshPosition } from "../../utils/capture/sensorReadings";
import { findSiteProject } from "../../utils/projects/projectSites";
import { useDevicePermission } from "../capture/useDevicePermission";
import { useAdapters } from "../useAdapters";
import { useIsScreenActive } from "../useDeviceState";
import { usePolledValue } from "../usePolledValue";

const UPDATE_INTERVAL_MS = 10_000;

/** The one of `projects` whose site the user is on. It never asks for the location permission. */
export function useSiteProject(projects = []) {
  const { location } = useAdapters();
  const { isGranted } = useDevicePermission(location);
  const shouldWatch = useIsScreenActive() && isGranted && projects.some((project) => project.centerLat !== null);
  const nowMs = usePolledValue(Date.now, { intervalMs: UPDATE_INTERVAL_MS, initialValue: Date.now });
  const [position, setPosition] = useState(null);

  useEffect(() => {
    if (!shouldWatch) return undefined;
    return location.watchPosition(setPosition, { isLowPower: true });
  }, [location, shouldWatch]);

  return isGranted && isFreshPosition(position, nowMs) ? findSiteProject(projects, position) : undefined;
}
