import { Camera, CameraView } from "expo-camera";
import { useImperativeHandle, useRef } from "react";
import { StyleSheet } from "react-native";

import { toPermissionStatus } from "./permissionStatus";

const FRAME_JPEG_QUALITY = 0.95;

/** Fills its parent. After `onReady`, `ref.current.takePicture()` resolves to the URI of a temporary, private file. */
function CameraPreview({ ref, onReady, onError }) {
  const cameraViewRef = useRef(null);

  useImperativeHandle(ref, () => ({
    async takePicture() {
      const picture = await cameraViewRef.current.takePictureAsync({ quality: FRAME_JPEG_QUALITY });
      return picture.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraViewRef}
      style={StyleSheet.absoluteFill}
      ratio="4:3"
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
