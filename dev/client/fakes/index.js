import { createFakeAppStore } from "./appStore";
import { createFakeAuthBrowser } from "./authBrowser";
import { createFakeCamera } from "./camera";
import { createFakeCrashReporter } from "./crashReporter";
import { createFakeFiles } from "./files";
import { createFakeImagePicker } from "./imagePicker";
import { createFakeLocalization } from "./localization";
import { fakeMap } from "./map";
import { createFakeNetwork } from "./network";
import { createFakePlatformSignIn } from "./platformSignIn";
import { createFakeCompass, createFakeLocation } from "./sensors";
import { createFakeSharing } from "./sharing";
import { createFakeStorage } from "./storage";
import { createFakeAppState, createFakeBackButton, createFakeClipboard, createFakeSystemSettings } from "./system";
import { createFakeWebPages } from "./webPages";
import { fakeWebView } from "./webView";
import { createFakeWorkerThread } from "./workerThread";
import { formatHex } from "../../../client/utils/text";

/**
 * A fake of every adapter in client/adapters, for the browser and for Jest. `host` has what differs between the two.
 * @param {object} host
 * @param {import("./storage").PersistentMap} host.fileMap
 * @param {import("./storage").PersistentMap} host.keyValueMap
 * @param {import("./storage").PersistentMap} host.secureMap
 * @param {string} host.httpTransport The name of an axios adapter.
 * @param {() => Promise<Uint8Array[]>} host.readFontFiles
 */
export function createFakeAdapters({ deviceStore, apiUrl, host }) {
  return {
    appState: createFakeAppState(deviceStore),
    appStore: createFakeAppStore(deviceStore, apiUrl),
    authBrowser: createFakeAuthBrowser(),
    backButton: createFakeBackButton(deviceStore),
    backgroundTasks: { async registerSyncTask() {} },
    camera: createFakeCamera(deviceStore, apiUrl),
    clipboard: createFakeClipboard(deviceStore),
    compass: createFakeCompass(deviceStore),
    crashReporter: createFakeCrashReporter(deviceStore),
    crypto: {
      generateUuid: () => crypto.randomUUID(),
      computeSha256: async (bytes) => formatHex(await crypto.subtle.digest("SHA-256", bytes)),
    },
    files: createFakeFiles(deviceStore, host.fileMap),
    haptics: { playShutter() {}, playError() {} },
    imageCache: { async clearImages() {} },
    imageFonts: { readFontFiles: host.readFontFiles },
    imagePicker: createFakeImagePicker(deviceStore, apiUrl),
    keyValueStorage: createFakeStorage(host.keyValueMap),
    localization: createFakeLocalization(deviceStore),
    location: createFakeLocation(deviceStore),
    map: fakeMap,
    network: createFakeNetwork(deviceStore, host.httpTransport),
    platformSignIn: createFakePlatformSignIn(deviceStore, apiUrl),
    secureStorage: createFakeStorage(host.secureMap),
    sharing: createFakeSharing(deviceStore),
    systemSettings: createFakeSystemSettings(deviceStore),
    webPages: createFakeWebPages(deviceStore),
    webView: fakeWebView,
    workerThread: createFakeWorkerThread(),
  };
}
