// `npm run check:release`: exports the iOS and Android bundles, and fails when either contains a file from dev/ or
// when the app's configuration asks for a permission that the app does not use.
import assert from "node:assert/strict";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { EXPO_ENVIRONMENT, readProgramOutput, resolveFromRoot, runProgram } from "./processes.mjs";

const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "ACCESS_NETWORK_STATE",
  "CAMERA",
  "INTERNET",
  "VIBRATE",
];
const IOS_USAGE_DESCRIPTIONS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const OUTPUT_DIRECTORY = resolveFromRoot("client/dist");
const EXPO_OPTIONS = {
  cwd: resolveFromRoot("client"),
  env: { ...EXPO_ENVIRONMENT, EXPO_PUBLIC_API_URL: "https://api.example.com" },
};

const readExpoJson = (programArguments) =>
  JSON.parse(readProgramOutput("npx", [...programArguments, "--json"], EXPO_OPTIONS));

/** Gradle merges the manifest of each native module into the app's. */
function listLibraryPermissions() {
  const { dependencies } = JSON.parse(readFileSync(resolveFromRoot("client/package.json")));
  return Object.keys(dependencies)
    .map((packageName) => resolveFromRoot("node_modules", packageName, "android/src/main/AndroidManifest.xml"))
    .filter(existsSync)
    .flatMap((manifestPath) => [
      ...readFileSync(manifestPath, "utf8").matchAll(/<uses-permission[^>]*?android:name="([^"]+)"/g),
    ])
    .map(([, permission]) => permission);
}

function checkPermissions() {
  const { android, ios } = readExpoJson(["expo", "config", "--type", "introspect"])._internal.modResults;
  const permissions = new Set(listLibraryPermissions());
  for (const { $: attributes } of android.manifest.manifest["uses-permission"]) {
    if (attributes["tools:node"] === "remove") permissions.delete(attributes["android:name"]);
    else permissions.add(attributes["android:name"]);
  }
  assert.deepEqual([...permissions].map((name) => name.replace("android.permission.", "")).sort(), ANDROID_PERMISSIONS);
  assert.deepEqual(
    Object.keys(ios.infoPlist)
      .filter((key) => key.endsWith("UsageDescription"))
      .sort(),
    IOS_USAGE_DESCRIPTIONS,
  );
  assert.notEqual(ios.infoPlist.NSAppTransportSecurity.NSAllowsArbitraryLoads, true);
}

function checkBundle(platform) {
  const bundleDirectory = path.join(OUTPUT_DIRECTORY, "_expo/static/js", platform);
  const sources = readdirSync(bundleDirectory)
    .filter((fileName) => fileName.endsWith(".map"))
    .flatMap((fileName) => JSON.parse(readFileSync(path.join(bundleDirectory, fileName))).sources)
    .filter((source) => !source.includes("node_modules/"));
  assert.ok(
    sources.some((source) => source.endsWith("client/App.jsx")),
    `source map lacks App.jsx: platform=${platform}`,
  );
  assert.deepEqual(
    sources.filter((source) => /(^|\/)(dev|tests)\//.test(source)),
    [],
  );
}

checkPermissions();
runProgram(
  "npx",
  ["expo", "export", "--platform", "ios", "--platform", "android", "--source-maps", "--output-dir", OUTPUT_DIRECTORY],
  EXPO_OPTIONS,
);
["ios", "android"].forEach(checkBundle);
console.log("The release bundles contain nothing from dev/, and the permissions are as expected.");
