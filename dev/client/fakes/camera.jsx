import { useEffect, useEffectEvent, useImperativeHandle, useState } from "react";
import { Image, StyleSheet } from "react-native";

import { createFakePermission } from "./permissions";

/** A camera whose frames are the development server's sample photos, in turn. */
export function createFakeCamera(deviceStore, apiUrl) {
  let frameIndex = 0;
  const getFrameUri = () => `${apiUrl}/dev/camera-frames/${frameIndex}`;

  function FakeCameraPreview({ ref, onReady }) {
    const [previewUri, setPreviewUri] = useState(getFrameUri);
    const handleMount = useEffectEvent(onReady);

    useEffect(() => void handleMount(), []);

    useImperativeHandle(ref, () => ({
      async takePicture() {
        const frameUri = getFrameUri();
        frameIndex += 1;
        setPreviewUri(getFrameUri());
        return frameUri;
      },
    }));

    return <Image source={{ uri: previewUri }} style={StyleSheet.absoluteFill} />;
  }

  return { Preview: FakeCameraPreview, ...createFakePermission(deviceStore, "cameraPermission") };
}
