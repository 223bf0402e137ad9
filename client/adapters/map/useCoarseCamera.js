import { useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getWorldSize } from "./projection";

const STEP = 96;

function roundCamera({ x, y, zoom }) {
  "worklet";
  const step = STEP / getWorldSize(Math.floor(zoom));
  return { x: Math.round(x / step) * step, y: Math.round(y / step) * step, zoom: Math.floor(zoom) };
}

/** The shared value `camera` as React state, which changes only every STEP pixels and at each whole zoom. */
export function useCoarseCamera(camera, initialCamera) {
  const [coarseCamera, setCoarseCamera] = useState(() => roundCamera(initialCamera));

  useAnimatedReaction(
    () => roundCamera(camera.get()),
    (next, previous) => {
      if (next.x !== previous?.x || next.y !== previous.y || next.zoom !== previous.zoom) {
        scheduleOnRN(setCoarseCamera, next);
      }
    },
    [camera],
  );

  return coarseCamera;
}
