const path = require("node:path");

const resolveSupportFile = (fileName) => path.join(__dirname, "tests/support", fileName);
const resolvePackageFile = (filePath) => path.join(__dirname, "../node_modules", filePath);

// These packages are published as source or as ES modules.
const TRANSFORMED_PACKAGES = [
  "(jest-)?react-native",
  "@react-native",
  "(jest-)?expo",
  "@expo",
  "@gorhom",
  "@shopify",
  "geojson-vt",
  "kdbush",
  "nativewind",
  "standard-navigation",
  "supercluster",
];

function createProject(platform, testPattern) {
  const preset = require(`jest-expo/${platform}/jest-preset`);
  const babelOptions = {
    configFile: require.resolve("./babel.config"),
    caller: { name: "metro", bundler: "metro", platform },
  };
  return {
    displayName: platform,
    preset: `jest-expo/${platform}`,
    rootDir: __dirname,
    testMatch: [`<rootDir>/tests/${testPattern}/*.test.{js,jsx}`],
    testEnvironment: resolveSupportFile("environment.js"),
    setupFilesAfterEnv: [resolveSupportFile("setupNativeMocks.js")],
    transform: {
      ...preset.transform,
      "\\.[jt]sx?$": ["babel-jest", babelOptions],
      "dev/testing/.*\\.mjs$": ["babel-jest", babelOptions],
    },
    transformIgnorePatterns: [
      `node_modules/(?!${TRANSFORMED_PACKAGES.join("|")})`,
      // Compiling the snapshot resolver in Jest's main process would make Babel compile its own plugins.
      "jest-expo/src/snapshot/",
    ],
    // The React Native build of axios has no transport that works in Node.
    moduleNameMapper: { "^axios$": resolvePackageFile("axios/dist/node/axios.cjs") },
  };
}

module.exports = {
  // Only screens, components and adapters have code that depends on the platform.
  projects: [createProject("ios", "**"), createProject("android", "{screens,components,adapters}")],
  globalSetup: resolveSupportFile("startServer.mjs"),
  globalTeardown: resolveSupportFile("stopServer.mjs"),
  testTimeout: 300_000,
  // Each test file leaves its instance of Skia in the memory of its worker.
  workerIdleMemoryLimit: "1500MB",
};
