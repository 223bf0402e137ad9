import { useMutation } from "@tanstack/react-query";

import { isFreshPosition } from "../../utils/capture/sensorReadings";
import { canBeSiteCenter } from "../../utils/projects/projectSites";
import { useAdapters } from "../useAdapters";

const POSITION_TIMEOUT_MS = 15_000;

function waitForAccuratePosition(location) {
  let timer;
  let stopWatching;
  return new Promise((resolve) => {
    timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    stopWatching = location.watchPosition((position) => {
      if (canBeSiteCenter(position) && isFreshPosition(position, Date.now())) resolve(position);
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
