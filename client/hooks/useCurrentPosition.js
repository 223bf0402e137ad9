import { useMutation } from "@tanstack/react-query";

import { useAdapters } from "./useAdapters";
import { MAX_POSITION_AGE_MS, MAX_SITE_CENTER_ERROR_M } from "../config/constants";

const POSITION_TIMEOUT_MS = 15_000;

function waitForAccuratePosition(location) {
  let timer;
  let stopWatching;
  return new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    stopWatching = location.watchPosition((position) => {
      const isAccurate = position.accuracyM !== null && position.accuracyM <= MAX_SITE_CENTER_ERROR_M;
      if (isAccurate && Date.now() - position.timestampMs <= MAX_POSITION_AGE_MS) resolve(position);
    });
  }).finally(() => {
    clearTimeout(timer);
    stopWatching();
  });
}

/** A mutation that resolves to `{ isPermitted, position }`. `position` is null unless it can be a site center. */
export function useCurrentPosition() {
  const { location } = useAdapters();
  return useMutation({
    async mutationFn() {
      const isPermitted = (await location.requestPermission()) === "granted";
      return { isPermitted, position: isPermitted ? await waitForAccuratePosition(location) : null };
    },
  });
}
