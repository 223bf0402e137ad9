// Lets Node scripts run the app's own services, with Skia as WebAssembly.
import { createJiti } from "jiti";

import { loadCanvasKit } from "./canvasKit.cjs";
import { resolveFromRoot } from "./processes.mjs";

globalThis.CanvasKit = await loadCanvasKit();

const jiti = createJiti(import.meta.url, {
  alias: { "@shopify/react-native-skia": resolveFromRoot("dev/scripts/headlessSkia.cjs") },
});

/** `modulePath` is relative to client/. */
export const importClientModule = (modulePath) => jiti.import(resolveFromRoot("client", modulePath));
