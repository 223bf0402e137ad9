import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Image, StyleSheet } from "react-native";

import { createFakePermission } from "./permissions";

const MAX_MAGNIFICATION = 8;

/** A camera whose frames are the development server's sample photos, in turn. */
export function createFakeCamera(deviceStore, apiUrl) {
  let frameIndex = 0;
  const getFrameUri = () => `${apiUrl}/dev/camera-frames/${frameIndex}`;

  function FakeCameraPreview({ ref, facing, zoom, onReady, onError }) {
    const [previewUri, setPreviewUri] = useState(getFrameUri);
    const handleMount = useEffectEvent(() => (deviceStore.getState().isCameraAvailable ? onReady() : onError()));

    useEffect(() => void handleMount(), []);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        const frameUri = getFrameUri();
        frameIndex += 1;
        setPreviewUri(getFrameUri());
        return frameUri;
      },
    }));

    const transform = [{ scale: MAX_MAGNIFICATION ** zoom }, { scaleX: facing === "front" ? -1 : 1 }];
    return (
      <Image testID="camera-preview" source={{ uri: previewUri }} style={[StyleSheet.absoluteFill, { transform }]} />
    );
  }

  return { Preview: FakeCameraPreview, ...createFakePermission(deviceStore, "cameraPermission") };
}
