import which from "which";

import { exitWithMessage } from "./processes.mjs";

export function getChromiumPath() {
  const chromiumPath = process.env.CHROMIUM_PATH ?? which.sync("chromium", { nothrow: true });
  return chromiumPath ?? exitWithMessage("Chromium is missing. Install it, or set CHROMIUM_PATH.");
}
