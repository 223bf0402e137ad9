import { cpSync } from "node:fs";

import { EXPO_ENVIRONMENT, resolveFromRoot, runProgram } from "./processes.mjs";

export const PREVIEW_BUILD_DIRECTORY = resolveFromRoot("dev/client/dist");

/** The browser preview loads Skia from its public directory. */
export function copyCanvasKit() {
  for (const fileName of ["canvaskit.js", "canvaskit.wasm"]) {
    cpSync(
      resolveFromRoot("node_modules/canvaskit-wasm/bin/full", fileName),
      resolveFromRoot("dev/client/public", fileName),
    );
  }
}

export function buildBrowserPreview() {
  copyCanvasKit();
  runProgram("npx", ["expo", "export", "--platform", "web", "--no-minify", "--output-dir", PREVIEW_BUILD_DIRECTORY], {
    cwd: resolveFromRoot("dev/client"),
    env: EXPO_ENVIRONMENT,
    stdio: ["ignore", "ignore", "inherit"],
  });
}
