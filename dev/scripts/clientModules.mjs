// Lets Node scripts run the app's own services, with Skia as WebAssembly.
import CanvasKitInit from "canvaskit-wasm/bin/full/canvaskit.js";
import { createJiti } from "jiti";

import { resolveFromRoot } from "./processes.mjs";

globalThis.CanvasKit = await CanvasKitInit();

const jiti = createJiti(import.meta.url, {
  alias: { "@shopify/react-native-skia": resolveFromRoot("dev/scripts/headlessSkia.cjs") },
});

/** `modulePath` is relative to client/. */
export const importClientModule = (modulePath) => jiti.import(resolveFromRoot("client", modulePath));
