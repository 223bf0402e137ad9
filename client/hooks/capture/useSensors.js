import { useCallback, useEffect, useRef } from "react";

import { getSensorReadings } from "../../utils/capture/sensorReadings";
import { formatCapturedAt } from "../../utils/dates";
import { useAdapters } from "../useAdapters";
import { useIsScreenActive } from "../useDeviceState";
import { usePolledValue } from "../usePolledValue";

const DISPLAY_INTERVAL_MS = 500;
const NO_SENSOR_VALUES = { position: null, orientation: null };

function createSample(sensorValues, facing) {
  const now = new Date();
  const readings = getSensorReadings({ ...sensorValues, facing, nowMs: now.getTime() });
  return { capturedAt: formatCapturedAt(now), readings };
}

/** `readSample()` returns the time and readings of this instant. `displayedSample` follows it at a fixed interval. */
export function useSensors({ isLocationAvailable, facing }) {
  const { compass, location } = useAdapters();
  const isScreenActive = useIsScreenActive();
  const sensorValuesRef = useRef(NO_SENSOR_VALUES);
  const readSample = useCallback(() => createSample(sensorValuesRef.current, facing), [facing]);

  useEffect(() => {
    if (!isScreenActive || !isLocationAvailable) return undefined;
    const updateValues = (values) => (sensorValuesRef.current = { ...sensorValuesRef.current, ...values });
    const stopFunctions = [
      location.watchPosition((position) => updateValues({ position })),
      compass.watchOrientation((orientation) => updateValues({ orientation })),
    ];
    return () => {
      stopFunctions.forEach((stopWatching) => stopWatching());
      sensorValuesRef.current = NO_SENSOR_VALUES;
    };
  }, [compass, location, isLocationAvailable, isScreenActive]);

  const displayedSample = usePolledValue(readSample, {
    intervalMs: DISPLAY_INTERVAL_MS,
    initialValue: () => createSample(NO_SENSOR_VALUES, facing),
  });
  return { displayedSample, readSample };
}
