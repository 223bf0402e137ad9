const path = require("node:path");

const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

const hermesRestrictions = require("./dev/scripts/hermesRestrictions.cjs");

// A directory may import from its own layer and from the layers after it.
const CLIENT_LAYERS = [["app"], ["components"], ["hooks"], ["services"], ["store", "api"], ["utils", "config"]];

const toPaths = (directories) => directories.map((directory) => path.join(__dirname, "client", directory));

const layerZones = CLIENT_LAYERS.slice(1).map((layer, index) => ({
  target: toPaths(layer),
  from: toPaths(CLIENT_LAYERS.slice(0, index + 1).flat()),
  message: "A layer must not import from a layer above it.",
}));

module.exports = defineConfig([
  globalIgnores(["**/dist/", "**/.expo/", "**/.venv/", "**/*.d.ts", "dev/client/public/"]),
  expoConfig,
  {
    rules: {
      eqeqeq: ["error", "always", { null: "ignore" }],
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/order": [
        "error",
        {
          groups: ["builtin", "external", ["parent", "sibling", "index"]],
          "newlines-between": "always",
          alphabetize: { order: "asc", caseInsensitive: true },
        },
      ],
    },
    // Parsing every imported package would multiply the lint time.
    settings: { "import/ignore": ["node_modules"] },
  },
  {
    files: ["client/**"],
    ignores: ["client/tests/**", "client/jest.config.js"],
    rules: {
      "import/no-restricted-paths": [
        "error",
        {
          zones: [
            ...layerZones,
            {
              target: toPaths(CLIENT_LAYERS.flat()),
              from: toPaths(["adapters"]),
              message: "Only an entry point imports adapters.",
            },
            {
              target: toPaths(["."]),
              from: path.join(__dirname, "dev"),
              message: "Production code must not import dev/.",
            },
          ],
        },
      ],
      "no-restricted-globals": [
        "error",
        "__DEV__",
        "document",
        "localStorage",
        "window",
        ...hermesRestrictions.globals,
      ],
      "no-restricted-properties": ["error", ...hermesRestrictions.properties],
      "no-restricted-syntax": ["error", hermesRestrictions.iteratorHelpers],
    },
  },
  {
    files: ["client/**"],
    ignores: ["client/api/**", "client/tests/**"],
    rules: {
      "no-restricted-imports": ["error", { name: "axios", message: "Only client/api imports axios." }],
      "no-restricted-syntax": [
        "error",
        hermesRestrictions.iteratorHelpers,
        {
          selector: "CallExpression[callee.object.name=/^(http|anonymousHttp)$/]",
          message: "Requests belong in client/api.",
        },
      ],
    },
  },
  { files: ["**/*.{mjs,cjs}", "**/*.config.js", "client/tests/**"], languageOptions: { globals: globals.node } },
  { files: ["client/tests/**"], languageOptions: { globals: globals.jest } },
]);
