import { appState } from "./appState";
import { appStore } from "./appStore";
import { authBrowser } from "./authBrowser";
import { backButton } from "./backButton";
import { backgroundTasks } from "./backgroundTasks";
import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { compass } from "./compass";
import { crashReporter } from "./crashReporter";
import { crypto } from "./crypto";
import { files } from "./files";
import { haptics } from "./haptics";
import { imageCache } from "./imageCache";
import { imageFonts } from "./imageFonts";
import { imagePicker } from "./imagePicker";
import { keyValueStorage } from "./keyValueStorage";
import { localization } from "./localization";
import { location } from "./location";
import { map } from "./map";
import { network } from "./network";
import { platformSignIn } from "./platformSignIn";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";
import { webPages } from "./webPages";
import { webView } from "./webView";
import { workerThread } from "./workerThread";

/** The app's interfaces to the phone. Only an entry point imports them. */
export const deviceAdapters = {
  appState,
  appStore,
  authBrowser,
  backButton,
  backgroundTasks,
  camera,
  clipboard,
  compass,
  crashReporter,
  crypto,
  files,
  haptics,
  imageCache,
  imageFonts,
  imagePicker,
  keyValueStorage,
  localization,
  location,
  map,
  network,
  platformSignIn,
  secureStorage,
  sharing,
  systemSettings,
  webPages,
  webView,
  workerThread,
};
