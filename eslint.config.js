const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const globals = require("globals");

// A directory may import only from its own layer and from later layers.
const LAYERS = [
  ["navigation"],
  ["screens"],
  ["components"],
  ["state"],
  ["services"],
  ["database", "documents"],
  ["domain"],
  ["utils", "theme"],
];

const toSourcePath = (directory) => `./src/${directory}`;

const layerZones = LAYERS.slice(1).map((layer, index) => ({
  target: layer.map(toSourcePath),
  from: LAYERS.slice(0, index + 1).flatMap((upperLayer) => upperLayer.map(toSourcePath)),
  message: "Imports run from navigation down to utils; see docs/architecture.md.",
}));

const importZones = [
  ...layerZones,
  {
    target: ["navigation", "screens", "components"].map(toSourcePath),
    from: "./src/database",
    message: "Reach the database through a service.",
  },
  {
    target: [...LAYERS.flat().map(toSourcePath), "./App.js"],
    from: "./src/device",
    message: "Get adapters from useDevice() or from the service context.",
  },
  { target: ["./src", "./App.js", "./index.js"], from: "./dev", message: "Production code must not import dev/." },
];

const HERMES_MESSAGE = "Hermes does not implement this API.";
const HERMES_MISSING_GLOBALS = ["crypto", "Worker", "WebAssembly", "Buffer", "document", "window"];
const HERMES_MISSING_METHODS = ["toSorted", "toBase64", "fromBase64", "formatToParts"];
const HERMES_MISSING_INTL_MEMBERS = ["ListFormat", "PluralRules", "RelativeTimeFormat", "Segmenter", "DisplayNames"];

const PLATFORM_PACKAGES = ["react", "react-native", "react-native-*", "expo", "expo-*", "@expo/*"];
const COLOR_LITERAL = "Literal[value=/^(#[0-9a-fA-F]{3,8}|rgba?\\(.*)$/]";
const TEST_FILES = ["**/*.test.js"];

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "android/", "ios/", "bench/build/", "coverage/", "test-results/"] },
  expoConfig,
  {
    rules: {
      eqeqeq: "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true }],
      "prefer-const": "error",
      // These rules parse every imported package on each run.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
    settings: { "import/ignore": ["node_modules"] },
  },
  {
    files: ["src/**/*.js", "App.js", "index.js"],
    ignores: TEST_FILES,
    rules: {
      "import/no-restricted-paths": ["error", { zones: importZones }],
      "no-console": "error",
      "no-restricted-globals": [
        "error",
        ...HERMES_MISSING_GLOBALS.map((name) => ({ name, message: HERMES_MESSAGE })),
        { name: "__DEV__", message: "Development behavior belongs in dev/." },
        { name: "fetch", message: "The app makes no network requests." },
      ],
      "no-restricted-properties": [
        "error",
        ...HERMES_MISSING_METHODS.map((property) => ({ property, message: HERMES_MESSAGE })),
        ...HERMES_MISSING_INTL_MEMBERS.map((property) => ({ object: "Intl", property, message: HERMES_MESSAGE })),
        { object: "Date", property: "now", message: "Read the time from device.clock." },
      ],
    },
  },
  {
    files: ["src/**/*.js", "App.js"],
    ignores: [...TEST_FILES, "src/theme/**"],
    rules: {
      "no-restricted-syntax": [
        "error",
        { selector: COLOR_LITERAL, message: "Color literals belong in src/theme." },
        { selector: "BinaryExpression > Literal[value='web']", message: "Browser behavior belongs in dev/." },
      ],
    },
  },
  {
    files: ["src/{services,database,documents,domain,utils}/**/*.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: PLATFORM_PACKAGES, message: "This layer runs in plain Node." }] },
      ],
    },
  },
  {
    files: ["src/screens/**/*.js"],
    rules: {
      "no-restricted-imports": [
        "error",
        { name: "react-native", importNames: ["Text", "Alert"], message: "Use the equivalent in src/components." },
      ],
    },
  },
  { files: [...TEST_FILES, "dev/testing/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["**/*.config.js", "e2e/**", "bench/**", "plugins/**", "scripts/**"],
    languageOptions: { globals: globals.node },
  },
  {
    // Playwright reads a fixture's dependencies from its first parameter, which must be a pattern even when empty.
    files: ["e2e/**"],
    rules: { "no-empty-pattern": ["error", { allowObjectPatternsAsParameters: true }] },
  },
]);
