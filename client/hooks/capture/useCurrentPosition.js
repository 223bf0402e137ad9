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

/**
 * A mutation that resolves to `{ position }` when the position can be a site center, and otherwise to `{ failure }`,
 * which is "permissionDenied", "serviceDisabled" or "inaccurate".
 */
export function useCurrentPosition() {
  const { location } = useAdapters();
  return useMutation({
    async mutationFn() {
      if ((await location.requestPermission()) !== "granted") return { failure: "permissionDenied" };
      if (!(await location.isServiceEnabled())) await location.requestService();
      if (!(await location.isServiceEnabled())) return { failure: "serviceDisabled" };
      const position = await waitForAccuratePosition(location);
      return position ? { position } : { failure: "inaccurate" };
    },
  });
}
