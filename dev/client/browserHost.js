import { Inter_500Medium } from "@expo-google-fonts/inter/500Medium";
import { NotoSansJP_500Medium } from "@expo-google-fonts/noto-sans-jp/500Medium";
import { Asset } from "expo-asset";
import * as indexedDb from "idb-keyval";
import { TextInput } from "react-native";

import { simulateFontScale } from "./browserFontScale";
import { createFakeAdapters } from "./fakes";

const DEVICE_STATE_KEY = "deviceState";
// Noto Sans JP stands in for the system fonts of a phone.
const IMAGE_FONTS = [Inter_500Medium, NotoSansJP_500Medium];
const PHONE_LAYOUT_CSS = `
  /* Focusing a field in a sheet that is sliding in must not scroll the sheet's container. */
  [style*="overflow: hidden;"] { overflow: clip !important; }
  /* A text may be narrower than its longest word. */
  :where(.flex-1, .shrink) { min-width: 0; }
  /* A covered screen keeps its layout. Otherwise a FlashList measures its rows as empty, and mounts them all. */
  [aria-hidden=true][style*="display: none"] { display: flex !important; visibility: hidden; }
  /* expo-image's web code sometimes fades out a loaded image that nothing replaces. */
  [data-expoimage] .cross-dissolve-container:only-child .cross-dissolve-end { opacity: 1; }
`;

// Skia's LoadSkiaWeb imports Node modules, which breaks the bundle that the same server builds for phones.
async function loadCanvasKit() {
  await new Promise((onload, onerror) => {
    document.head.append(Object.assign(document.createElement("script"), { src: "/canvaskit.js", onload, onerror }));
  });
  globalThis.CanvasKit = await globalThis.CanvasKitInit({ locateFile: (fileName) => `/${fileName}` });
}

/** @returns {Promise<import("./fakes/storage").PersistentMap>} */
async function openPersistentMap(databaseName) {
  const store = indexedDb.createStore(databaseName, "entries");
  const map = new Map(await indexedDb.entries(store));
  return {
    get: (key) => map.get(key),
    has: (key) => map.has(key),
    keys: () => map.keys(),
    set: (key, value) => indexedDb.set(key, value, store).then(() => map.set(key, value)),
    delete: (key) => indexedDb.del(key, store).then(() => map.delete(key)),
  };
}

async function readAsset(assetModule) {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  return new Uint8Array(await response.arrayBuffer());
}

function connectDeviceStore(deviceStore) {
  // A reload is a restart of the app, so the phone keeps its state.
  deviceStore.setState({ ...JSON.parse(localStorage.getItem(DEVICE_STATE_KEY)), backButtonListeners: [] });
  deviceStore.subscribe((state) => localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify(state)));
  deviceStore.subscribe(
    (state) => state.clipboardText,
    (text) => navigator.clipboard.writeText(text),
  );
  // A shared file is downloaded, and a shared link is copied.
  deviceStore.subscribe(
    (state) => state.sharedItems.at(-1),
    ({ uri, url }) =>
      uri
        ? Object.assign(document.createElement("a"), { href: uri, download: "" }).click()
        : navigator.clipboard.writeText(url).catch(console.warn),
  );
  // Escape is Android's back button.
  window.addEventListener(
    "keyup",
    ({ key }) => key === "Escape" && deviceStore.getState().backButtonListeners.at(-1)?.(),
  );
  // End-to-end tests control the phone through this global.
  globalThis.deviceStore = deviceStore;
}

export async function prepareBrowserHost(deviceStore) {
  // End-to-end tests set apiPort, so that one build works with any server.
  const apiUrl = `http://${window.location.hostname}:${globalThis.apiPort ?? process.env.EXPO_PUBLIC_API_PORT}`;
  connectDeviceStore(deviceStore);
  simulateFontScale(deviceStore);
  document.head.append(Object.assign(document.createElement("style"), { textContent: PHONE_LAYOUT_CSS }));
  // The bottom sheet library calls this React Native function, which react-native-web has under its former name.
  TextInput.State.currentlyFocusedInput = TextInput.State.currentlyFocusedField;

  const [fileMap, keyValueMap, secureMap] = await Promise.all([
    openPersistentMap("files"),
    openPersistentMap("keyValueStorage"),
    openPersistentMap("secureStorage"),
    loadCanvasKit(),
  ]);
  const readFontFiles = () => Promise.all(IMAGE_FONTS.map(readAsset));
  const host = { fileMap, keyValueMap, secureMap, httpTransport: "xhr", readFontFiles };
  // The real map runs in a browser. Skia can be imported only now that CanvasKit is loaded.
  const { map } = require("../../client/adapters/map");
  return { apiUrl, adapters: { ...createFakeAdapters({ deviceStore, apiUrl, host }), map } };
}
