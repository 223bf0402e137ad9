import { useCallback, useEffect, useRef, useState } from "react";

import { useAdapters } from "./useAdapters";
import { useIsScreenActive } from "./useDeviceState";
import { formatCapturedAt } from "../utils/dates";
import { getSensorReadings } from "../utils/sensorReadings";

const DISPLAY_INTERVAL_MS = 500;
const NO_SENSOR_VALUES = { position: null, headingDeg: null };

function createSample(sensorValues) {
  const now = new Date();
  return { capturedAt: formatCapturedAt(now), readings: getSensorReadings({ ...sensorValues, nowMs: now.getTime() }) };
}

/** `readSample()` returns the time and readings of this instant. `displayedSample` follows it at a fixed interval. */
export function useSensors({ hasLocationPermission }) {
  const { compass, location } = useAdapters();
  const isScreenActive = useIsScreenActive();
  const sensorValuesRef = useRef(NO_SENSOR_VALUES);
  const [displayedSample, setDisplayedSample] = useState(() => createSample(NO_SENSOR_VALUES));
  const readSample = useCallback(() => createSample(sensorValuesRef.current), []);

  useEffect(() => {
    if (!isScreenActive || !hasLocationPermission) return undefined;
    const updateValues = (values) => (sensorValuesRef.current = { ...sensorValuesRef.current, ...values });
    const stopFunctions = [
      location.watchPosition((position) => updateValues({ position })),
      compass.watchHeading((headingDeg) => updateValues({ headingDeg })),
    ];
    return () => {
      stopFunctions.forEach((stopWatching) => stopWatching());
      sensorValuesRef.current = NO_SENSOR_VALUES;
    };
  }, [compass, location, hasLocationPermission, isScreenActive]);

  useEffect(() => {
    if (!isScreenActive) return undefined;
    const timer = setInterval(() => setDisplayedSample(readSample()), DISPLAY_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [isScreenActive, readSample]);

  return { displayedSample, readSample };
}
