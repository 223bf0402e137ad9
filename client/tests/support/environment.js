const ReactNativeEnvironment = require("@react-native/jest-preset/jest/react-native-env");
const { WebSocket } = require("ws");

const { loadCanvasKit } = require("../../../dev/scripts/canvasKit.cjs");

/** React Native's environment, with Skia as WebAssembly so that tests get real pixels. */
module.exports = class SnaplineEnvironment extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.global.CanvasKit = await loadCanvasKit();
    // Expo replaces these globals with versions that need native code. setupNativeMocks.js restores them.
    this.global.nodeGlobals = { fetch, URL, URLSearchParams, WebSocket };
    // sharp and Tesseract need Node's own module resolution, which the React Native preset replaces.
    this.global.imageInspection = await import("../../../dev/testing/imageInspection.mjs");
  }
};
