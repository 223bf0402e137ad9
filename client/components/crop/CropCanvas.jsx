import { useEffect, useMemo } from "react";
import { Gesture } from "react-native-gesture-handler";
import { useDerivedValue, useSharedValue } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { drawCropFrame } from "../../services/editor/editorOverlays";
import { drawMarkedImage } from "../../services/editor/versionRenderer";
import { recordPicture } from "../../services/images/skiaImages";
import { dragFrame, findHandle } from "../../utils/editor/cropFrame";
import { fitViewport, toGroupTransform, toImagePoint } from "../../utils/editor/editorViewport";
import { mapShapes } from "../../utils/editor/imageTransform";
import { EditorCanvas } from "../editor/EditorCanvas";

// Keeps the handles out of the screen edges, where Android's back gesture starts.
const MARGIN_DP = 32;
const HANDLE_RADIUS_DP = 32;

export function CropCanvas({ source: { original, fontSet, markup }, editor, size }) {
  const { layout, frame, aspectRatio, commitFrame } = editor;
  const bounds = layout.imageRect;
  const viewport = useMemo(() => fitViewport(bounds, size, MARGIN_DP), [bounds, size]);
  const dragStart = useSharedValue(null);
  const draggedFrame = useSharedValue(null);

  // A dragged frame stays on the screen until React has rendered it.
  useEffect(() => draggedFrame.set(null), [draggedFrame, frame]);

  const gesture = Gesture.Pan()
    .minDistance(1)
    .maxPointers(1)
    .onBegin(({ x, y }) => {
      "worklet";
      const origin = toImagePoint(viewport, [x, y]);
      const startFrame = draggedFrame.get() ?? frame;
      const handle = findHandle(startFrame, origin, HANDLE_RADIUS_DP / viewport.scale);
      dragStart.set(handle && { frame: startFrame, handle, origin });
    })
    .onUpdate(({ x, y }) => {
      "worklet";
      const start = dragStart.get();
      if (!start) return;
      const point = toImagePoint(viewport, [x, y]);
      const delta = [point[0] - start.origin[0], point[1] - start.origin[1]];
      draggedFrame.set(dragFrame({ ...start, delta, aspectRatio, bounds }));
    })
    .onEnd(() => {
      "worklet";
      if (dragStart.get() && draggedFrame.get()) scheduleOnRN(commitFrame, draggedFrame.get());
    });

  const picture = useMemo(() => {
    const scene = { image: original.displayImage, layout, shapes: mapShapes(layout.matrix, markup.shapes), fontSet };
    return recordPicture((canvas) => drawMarkedImage(canvas, scene));
  }, [original, layout, markup, fontSet]);

  const overlay = useDerivedValue(() => {
    const options = { frame: draggedFrame.get() ?? frame, bounds, scale: viewport.scale };
    return recordPicture((canvas) => drawCropFrame(canvas, options));
  });

  return <EditorCanvas gesture={gesture} transform={toGroupTransform(viewport)} picture={picture} overlay={overlay} />;
}
