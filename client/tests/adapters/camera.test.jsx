import { render, screen } from "@testing-library/react-native";
import { CameraView } from "expo-camera";
import { createRef } from "react";
import { Platform } from "react-native";

import { camera } from "../../adapters/camera";

function renderCameraView(props) {
  render(<camera.Preview facing="back" lightMode="off" zoom={0} {...props} />);
  return screen.UNSAFE_getByType(CameraView);
}

test.each([
  ["back", "auto", { flash: "auto", enableTorch: false }],
  ["back", "on", { flash: "on", enableTorch: false }],
  ["back", "torch", { flash: "off", enableTorch: true }],
  ["front", "on", { flash: "screen", enableTorch: false }],
])("the %s camera in light mode %s has %j", (facing, lightMode, expectedProps) => {
  expect(renderCameraView({ facing, lightMode }).props).toMatchObject({ facing, ...expectedProps });
});

test("the full zoom stays within the useful range of the platform", () => {
  expect(renderCameraView({ zoom: 1 }).props.zoom).toBe(Platform.select({ android: 1, ios: 0.5 }));
});

test("photos follow the phone's orientation although the app is locked to portrait", () => {
  expect(renderCameraView().props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test("takePicture resolves to the URI of the file", async () => {
  const ref = createRef();
  const { instance } = renderCameraView({ ref });
  jest.spyOn(instance, "takePictureAsync").mockResolvedValue({ uri: "file:///cache/frame.jpg", width: 4, height: 3 });

  expect(await ref.current.takePicture()).toBe("file:///cache/frame.jpg");
});
