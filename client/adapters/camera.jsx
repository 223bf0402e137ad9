import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { Platform, StyleSheet } from "react-native";

import { toPermissionStatus } from "./permissionStatus";

// Without skipProcessing, Android decodes, rotates and encodes each frame before the next can be taken. Stamping applies
// the EXIF orientation anyway. iOS ignores skipProcessing.
const PICTURE_OPTIONS = { quality: 0.95, skipProcessing: true };
// The library's zoom is linear on Android. On iOS it is an exponent of a maximum of over 100×, so 0.5 is about 10×.
const MAX_ZOOM = Platform.OS === "ios" ? 0.5 : 1;

function getFlashMode({ facing, lightMode }) {
  if (lightMode === "torch") return "off";
  return lightMode === "on" && facing === "front" ? "screen" : lightMode;
}

/**
 * Fills its parent. After `onReady`, `ref.current.takePicture()` resolves to the URI of a temporary, private file.
 * `facing` is "back" or "front", `lightMode` is "off", "auto", "on" or "torch", and `zoom` is from 0 to 1.
 */
function CameraPreview({ ref, facing, lightMode, zoom, onReady, onError }) {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraViewRef.current.takePictureAsync(PICTURE_OPTIONS);
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      ratio="4:3"
      facing={facing}
      flash={getFlashMode({ facing, lightMode })}
      enableTorch={lightMode === "torch"}
      zoom={zoom * MAX_ZOOM}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}

export const camera = {
  Preview: CameraPreview,
  getPermission: () => Camera.getCameraPermissionsAsync().then(toPermissionStatus),
  requestPermission: () => Camera.requestCameraPermissionsAsync().then(toPermissionStatus),
};
