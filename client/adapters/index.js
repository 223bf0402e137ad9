import { appState } from "./appState";
import { backButton } from "./backButton";
import { camera } from "./camera";
import { clipboard } from "./clipboard";
import { compass } from "./compass";
import { crypto } from "./crypto";
import { files } from "./files";
import { haptics } from "./haptics";
import { imageCache } from "./imageCache";
import { imageFonts } from "./imageFonts";
import { keyValueStorage } from "./keyValueStorage";
import { location } from "./location";
import { network } from "./network";
import { secureStorage } from "./secureStorage";
import { sharing } from "./sharing";
import { systemSettings } from "./systemSettings";

/** The app's interfaces to the phone. Only an entry point imports them. */
export const deviceAdapters = {
  appState,
  backButton,
  camera,
  clipboard,
  compass,
  crypto,
  files,
  haptics,
  imageCache,
  imageFonts,
  keyValueStorage,
  location,
  network,
  secureStorage,
  sharing,
  systemSettings,
};
