import { Asset } from "expo-asset";
import * as BackgroundTask from "expo-background-task";
import * as Clipboard from "expo-clipboard";
import * as Crypto from "expo-crypto";
import { File, Paths } from "expo-file-system";
import * as Haptics from "expo-haptics";
import { Image } from "expo-image";
import * as Sharing from "expo-sharing";
import * as TaskManager from "expo-task-manager";
import { AppState, BackHandler, Linking, Platform, Share } from "react-native";

import { appState } from "../../adapters/appState";
import { backButton } from "../../adapters/backButton";
import { backgroundTasks } from "../../adapters/backgroundTasks";
import { clipboard } from "../../adapters/clipboard";
import { crypto } from "../../adapters/crypto";
import { haptics } from "../../adapters/haptics";
import { imageCache } from "../../adapters/imageCache";
import { imageFonts } from "../../adapters/imageFonts";
import { sharing } from "../../adapters/sharing";
import { systemSettings } from "../../adapters/systemSettings";

jest.mock("expo-background-task", () => ({ registerTaskAsync: jest.fn(), BackgroundTaskResult: { Success: 1 } }));
jest.mock("expo-task-manager", () => ({ defineTask: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn() }));
jest.mock("expo-crypto", () => ({ ...jest.requireActual("expo-crypto"), digest: jest.fn() }));
jest.mock("expo-haptics", () => ({ ...jest.requireActual("expo-haptics"), impactAsync: jest.fn() }));

const emitEvent = (subscribe, event) => subscribe.mock.lastCall.at(-1)(event);

test("appState treats only the active state as the foreground", () => {
  const listener = jest.fn();
  appState.subscribe(listener);

  ["inactive", "background", "active"].forEach((state) => emitEvent(AppState.addEventListener, state));

  expect(listener.mock.calls).toEqual([[false], [false], [true]]);
});

test("backButton stops the default navigation", () => {
  const addEventListener = jest.spyOn(BackHandler, "addEventListener");
  backButton.subscribe(jest.fn());

  expect(emitEvent(addEventListener)).toBe(true);
});

test("the background task is registered at the shortest interval, and succeeds after its work", async () => {
  const runTask = jest.fn();
  backgroundTasks.registerSyncTask(runTask);
  const [taskName, executeTask] = TaskManager.defineTask.mock.lastCall;

  expect(await executeTask()).toBe(BackgroundTask.BackgroundTaskResult.Success);
  expect(runTask).toHaveBeenCalledTimes(1);
  expect(BackgroundTask.registerTaskAsync).toHaveBeenCalledWith(taskName, { minimumInterval: 15 });
});

test("a link is shared in the field that the platform reads", async () => {
  const share = jest.spyOn(Share, "share").mockResolvedValue({});

  await sharing.shareLink("https://example.com");

  expect(share).toHaveBeenCalledWith({ [Platform.select({ android: "message", ios: "url" })]: "https://example.com" });
});

test("a file is shared with its MIME type", async () => {
  await sharing.shareFile("file:///report.pdf", { mimeType: "application/pdf" });

  expect(Sharing.shareAsync).toHaveBeenCalledWith("file:///report.pdf", { mimeType: "application/pdf" });
});

test("a digest is formatted with leading zeros", async () => {
  Crypto.digest.mockResolvedValue(new Uint8Array([0, 10, 255]).buffer);

  expect(await crypto.computeSha256(new Uint8Array())).toBe("000aff");
});

test("the shutter's haptic does not reject on a phone without haptics", async () => {
  Haptics.impactAsync.mockRejectedValue(new Error("unavailable"));

  await expect(haptics.playShutter()).resolves.toBeUndefined();
});

test("imageCache clears the disk cache", async () => {
  jest.spyOn(Image, "clearMemoryCache").mockResolvedValue(true);
  const clearDiskCache = jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true);

  await imageCache.clearImages();

  expect(clearDiskCache).toHaveBeenCalled();
});

test("imageFonts reads the bundled font from its local file", async () => {
  const fontFile = new File(Paths.cache, "font.ttf");
  fontFile.write(new Uint8Array([7]));
  jest.spyOn(Asset, "fromModule").mockReturnValue({ downloadAsync: async () => ({ localUri: fontFile.uri }) });

  expect(await imageFonts.readFontFiles()).toEqual([new Uint8Array([7])]);
});

test("clipboard copies text", async () => {
  await clipboard.copyText("text");

  expect(Clipboard.setStringAsync).toHaveBeenCalledWith("text");
});

test("systemSettings opens the app's own settings", async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});
