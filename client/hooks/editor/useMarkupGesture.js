import { useEffect } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useSharedValue } from "react-native-reanimated";
import { scheduleOnRN, scheduleOnUI } from "react-native-worklets";

import { fitViewport, pinchViewport, toImagePoint } from "../../utils/editor/editorViewport";
import { continueDrag, getDraggedShape, startDrag } from "../../utils/editor/markupDrag";
import { getDistance } from "../../utils/planeGeometry";

const TAP_SLOP_DP = 8;

/**
 * One finger taps or drags; two zoom and pan. Touches change only the shared values `viewport` and `drag`. React
 * hears of a drag twice: when it starts and when it ends.
 *
 * It is one manual gesture because a pan gesture treats a second finger differently on each platform.
 */
export function useMarkupGesture(editor, containerSize) {
  const { layout, shapes, selectedShape, shapeTemplate, handleTap, selectShape, commitShape } = editor;
  const imageSize = { width: layout.width, height: layout.height };
  const dragContext = { shapes, selectedShape, shapeTemplate, imageRect: layout.imageRect };

  const viewport = useSharedValue(fitViewport({ x: 0, y: 0, ...imageSize }, containerSize, 0));
  const drag = useSharedValue(null);
  // `phase` is "idle", "press", "drag" or "pinch".
  const touch = useSharedValue({ phase: "idle" });

  // A finished drag stays on the screen until React has rendered its shape.
  useEffect(() => {
    scheduleOnUI(() => {
      "worklet";
      if (touch.get().phase !== "drag") drag.set(null);
    });
  }, [drag, shapes, touch]);

  const moveOneFinger = (screenPoint) => {
    "worklet";
    const { phase, origin } = touch.get();
    const context = { ...dragContext, scale: viewport.get().scale };
    if (phase === "press" && getDistance(origin, screenPoint) > TAP_SLOP_DP) {
      touch.set({ phase: "drag" });
      drag.set(startDrag(toImagePoint(viewport.get(), origin), context));
      scheduleOnRN(selectShape, drag.get()?.shape.id ?? null);
    }
    if (touch.get().phase === "drag" && drag.get()) {
      drag.set(continueDrag(drag.get(), toImagePoint(viewport.get(), screenPoint), context));
    }
  };

  /** Abandons a drag that is in progress. */
  const enterPhase = (nextTouch) => {
    "worklet";
    if (touch.get().phase === "drag") drag.set(null);
    touch.set(nextTouch);
  };

  const moveTwoFingers = (points) => {
    "worklet";
    const { start } = touch.get();
    if (start) viewport.set(pinchViewport({ ...start, points, imageSize, containerSize }));
    else enterPhase({ phase: "pinch", start: { viewport: viewport.get(), startPoints: points } });
  };

  const gesture = Gesture.Manual()
    .onTouchesDown(({ allTouches }, stateManager) => {
      "worklet";
      stateManager.activate();
      const points = allTouches.map(({ x, y }) => [x, y]);
      if (points.length === 1) enterPhase({ phase: "press", origin: points[0] });
      else moveTwoFingers(points);
    })
    .onTouchesMove(({ allTouches }) => {
      "worklet";
      const points = allTouches.map(({ x, y }) => [x, y]);
      if (points.length === 1) moveOneFinger(points[0]);
      else moveTwoFingers(points);
    })
    .onTouchesUp(({ numberOfTouches }, stateManager) => {
      "worklet";
      // The finger that remains after a pinch does not draw.
      if (numberOfTouches > 0) {
        enterPhase({ phase: "idle" });
        return;
      }
      const { phase, origin } = touch.get();
      const shape = getDraggedShape(drag.get());
      if (phase === "press") scheduleOnRN(handleTap, toImagePoint(viewport.get(), origin), viewport.get().scale);
      if (phase === "drag" && shape) scheduleOnRN(commitShape, shape);
      touch.set({ phase: "idle" });
      stateManager.end();
    })
    .onTouchesCancelled((_event, stateManager) => {
      "worklet";
      enterPhase({ phase: "idle" });
      stateManager.fail();
    });

  return { gesture, viewport, drag };
}
