import { useState } from "react";

import { usePreference } from "../usePreference";

const LIGHT_MODES_BY_FACING = { back: ["off", "auto", "on", "torch"], front: ["off", "auto", "on"] };

/** `settings` are props of the camera adapter's preview. The flash mode is remembered; the torch is not. */
export function useCameraSettings() {
  const [flashMode, setFlashMode] = usePreference("flashMode");
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [facing, setFacing] = useState("back");
  const [zoom, setZoom] = useState(0);
  const lightMode = isTorchOn ? "torch" : flashMode;

  return {
    settings: { facing, lightMode, zoom },

    /** The zoom is from 0 to 1. */
    changeZoom: (delta) => setZoom((previousZoom) => Math.min(1, Math.max(0, previousZoom + delta))),

    selectNextLightMode() {
      const lightModes = LIGHT_MODES_BY_FACING[facing];
      const nextMode = lightModes[(lightModes.indexOf(lightMode) + 1) % lightModes.length];
      setIsTorchOn(nextMode === "torch");
      setFlashMode(nextMode === "torch" ? "off" : nextMode);
    },

    switchFacing() {
      setFacing(facing === "back" ? "front" : "back");
      setIsTorchOn(false);
      setZoom(0);
    },
  };
}
