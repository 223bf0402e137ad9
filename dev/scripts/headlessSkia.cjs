// The exports of @shopify/react-native-skia that services use, on the CanvasKit that clientModules.mjs has loaded.
const skiaTypes = require("@shopify/react-native-skia/lib/commonjs/skia/types");
const { JsiSkApi } = require("@shopify/react-native-skia/lib/commonjs/skia/web");

module.exports = { ...skiaTypes, Skia: JsiSkApi(globalThis.CanvasKit) };
