import { useMemo } from "react";
import { Easing, useDerivedValue, useSharedValue, withTiming } from "react-native-reanimated";

import { interpolateCamera, zoomCamera } from "./camera";

const ANIMATION = { duration: 450, easing: Easing.out(Easing.cubic) };

/** The camera lives on the UI thread, so that the map keeps moving while JavaScript is busy. The functions are worklets. */
export function useMapCamera(initialCamera) {
  const transition = useSharedValue({ from: initialCamera, to: initialCamera });
  const progress = useSharedValue(1);
  const camera = useDerivedValue(() => interpolateCamera(transition.get().from, transition.get().to, progress.get()));

  return useMemo(() => {
    // `camera` is updated once a frame, and a pan and a pinch can both change it within one.
    function getCamera() {
      "worklet";
      return interpolateCamera(transition.get().from, transition.get().to, progress.get());
    }

    function setCamera(nextCamera) {
      "worklet";
      transition.set({ from: nextCamera, to: nextCamera });
    }

    function animateCamera(nextCamera) {
      "worklet";
      transition.set({ from: getCamera(), to: nextCamera });
      progress.set(0);
      progress.set(withTiming(1, ANIMATION));
    }

    // It continues from the target of a running animation, so that every press counts.
    function animateZoom(zoomDelta) {
      "worklet";
      animateCamera(zoomCamera(transition.get().to, zoomDelta));
    }

    return { camera, getCamera, setCamera, animateCamera, animateZoom };
  }, [camera, progress, transition]);
}
