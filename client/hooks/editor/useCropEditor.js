import { useMemo } from "react";

import { useUndoHistory } from "./useUndoHistory";
import { getVersionLayout } from "../../services/editor/versionLayout";
import { applyAspectRatio, ASPECT_PRESETS } from "../../utils/editor/cropFrame";
import {
  flipHorizontally,
  flipVertically,
  IDENTITY_TRANSFORM,
  invertMatrix,
  isIdentityTransform,
  mapRect,
  rotateClockwise,
} from "../../utils/editor/imageTransform";

/** The crop, in whole pixels of the original, for a frame in `layout`. It is null when the frame holds everything. */
function getCrop(frame, { imageRect, matrix }) {
  if (Math.round(frame.width) >= imageRect.width && Math.round(frame.height) >= imageRect.height) return null;
  const { x, y, width, height } = mapRect(invertMatrix(matrix), frame);
  return { x: Math.round(x), y: Math.round(y), width: Math.round(width), height: Math.round(height) };
}

/** The state of the Edit screen. `layout` shows the photo rotated and flipped but not cropped; `frame` is in it. */
export function useCropEditor({ original, markup: { transform: initialTransform, shapes } }) {
  const history = useUndoHistory(() => ({ transform: initialTransform, presetName: "free" }));
  const { transform, presetName } = history.state;
  const { crop, isMirrored, rotationDeg } = transform;

  const layout = useMemo(
    () => getVersionLayout(original.size, { crop: null, isMirrored, rotationDeg }),
    [original, isMirrored, rotationDeg],
  );
  const frame = useMemo(() => (crop ? mapRect(layout.matrix, crop) : layout.imageRect), [crop, layout]);
  const markup = useMemo(() => ({ transform, shapes }), [transform, shapes]);
  const pushChanges = (changes) => history.pushState((state) => ({ ...state, ...changes }));
  const getFramedTransform = (nextFrame) => ({ ...transform, crop: getCrop(nextFrame, layout) });

  return {
    layout,
    history,
    markup,
    frame,
    presetName,
    aspectRatio: ASPECT_PRESETS[presetName].getRatio(layout.imageRect),
    canReset: !isIdentityTransform(transform),
    commitFrame: (nextFrame) => pushChanges({ transform: getFramedTransform(nextFrame) }),
    flipImageHorizontally: () => pushChanges({ transform: flipHorizontally(transform) }),
    flipImageVertically: () => pushChanges({ transform: flipVertically(transform) }),
    resetImage: () => pushChanges({ transform: IDENTITY_TRANSFORM, presetName: "free" }),

    rotateImage() {
      pushChanges({
        transform: rotateClockwise(transform),
        presetName: ASPECT_PRESETS[presetName].rotatedName ?? presetName,
      });
    },

    selectPreset(nextPresetName) {
      if (nextPresetName === presetName) return;
      const aspectRatio = ASPECT_PRESETS[nextPresetName].getRatio(layout.imageRect);
      const nextFrame = aspectRatio ? applyAspectRatio(frame, aspectRatio, layout.imageRect) : frame;
      pushChanges({ transform: getFramedTransform(nextFrame), presetName: nextPresetName });
    },
  };
}
