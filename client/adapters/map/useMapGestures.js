import { useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { panCamera, zoomCamera } from "./camera";

// After a fling, the map travels as far as the finger would have in this time.
const FLING_SECONDS = 0.15;
const MAX_TAP_DISTANCE = 12;
const DRAG_RELEASE_MS = 100;

function createMoveGesture({ getCamera, setCamera, animateCamera }, { width, height }, { dragEndMs, hasPinched }) {
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onBegin(() => hasPinched.set(false))
    .onChange(({ changeX, changeY }) => setCamera(panCamera(getCamera(), changeX, changeY)))
    .onEnd(({ velocityX, velocityY }) => {
      dragEndMs.set(Date.now());
      if (hasPinched.get()) return;
      animateCamera(panCamera(getCamera(), velocityX * FLING_SECONDS, velocityY * FLING_SECONDS));
    });
  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    hasPinched.set(true);
    setCamera(zoomCamera(getCamera(), Math.log2(scaleChange), focalX - width / 2, focalY - height / 2));
  });
  return Gesture.Simultaneous(pan, pinch);
}

function createTapGesture({ getCamera, animateCamera }, { width, height }, onTap) {
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .onStart(({ x, y }) => animateCamera(zoomCamera(getCamera(), 1, x - width / 2, y - height / 2)));
  const singleTap = Gesture.Tap()
    .maxDistance(MAX_TAP_DISTANCE)
    .onStart(() => scheduleOnRN(onTap));
  return Gesture.Simultaneous(doubleTap, singleTap);
}

/** A dragged pin stays under the finger. `isDragRelease()` tells its release from a press. */
export function useMapGestures(cameraControls, size, onTap) {
  const dragEndMs = useSharedValue(0);
  const hasPinched = useSharedValue(false);
  const moveGesture = useMemo(
    () => createMoveGesture(cameraControls, size, { dragEndMs, hasPinched }),
    [cameraControls, dragEndMs, hasPinched, size],
  );

  return {
    moveGesture,
    tapGesture: createTapGesture(cameraControls, size, onTap),
    isDragRelease: () => Date.now() - dragEndMs.get() < DRAG_RELEASE_MS,
  };
}
