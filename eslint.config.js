const { defineConfig } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");

/**
 * The directories of `src/`, from the top layer down. A directory may import every lower layer.
 * Where `allowsNeighbours` is set, it may also import the directories listed after it in its own
 * layer, which rules out cycles.
 */
const LAYERS = [
  { directories: ["app"] },
  {
    directories: [
      "home",
      "import",
      "calibration",
      "digitize",
      "table",
      "plot",
      "fit-results",
      "export",
      "sync",
      "settings",
      "crash-log",
    ],
  },
  { directories: ["workspace", "canvas", "charts"], allowsNeighbours: true },
  { directories: ["projects", "preferences"], allowsNeighbours: true },
  { directories: ["ui", "services"], allowsNeighbours: true },
  {
    directories: ["detection", "fitting", "csv", "geometry", "numbers", "text", "tasks"],
    allowsNeighbours: true,
    isPure: true,
  },
];

function createLayerConfig(layer, layerIndex, directory, directoryIndex) {
  const higherDirectories = LAYERS.slice(0, layerIndex).flatMap((higher) => higher.directories);
  const forbiddenNeighbours = layer.allowsNeighbours
    ? layer.directories.slice(0, directoryIndex)
    : layer.directories.filter((neighbour) => neighbour !== directory);
  const forbiddenNames = ["App", "stores", ...higherDirectories, ...forbiddenNeighbours];
  const patterns = [
    {
      regex: `^@/(${forbiddenNames.join("|")})(/|$)`,
      message: "Imports point down the layers; see docs/architecture.md.",
    },
    { regex: "^\\.", message: "Use an @/ import." },
    { regex: "^node:", message: "Hermes has no Node modules." },
  ];
  if (layer.isPure) {
    patterns.push({
      regex: "^(react|expo|@expo|@react-native|valtio)",
      message: "Algorithms are pure TypeScript, without React or Expo.",
    });
  }
  return {
    files: [`src/${directory}/**`],
    rules: { "no-restricted-imports": ["error", { patterns }] },
  };
}

const message = "Hermes lacks this API.";
/** The DOM typings declare these, so `tsc` accepts one that is used in place of a local variable. */
const BROWSER_GLOBALS = [
  ...["document", "window", "location", "history", "localStorage", "screen", "parent"],
  ...["close", "open", "stop", "focus", "blur", "scroll", "confirm"],
  ...["name", "event", "status", "origin", "length", "top"],
];
const ITERATOR_HELPERS = "map|filter|reduce|some|every|find|forEach|flatMap|take|drop|toArray";

const hermesConfig = {
  files: ["src/**", "index.tsx"],
  rules: {
    "no-eval": "error",
    "no-new-func": "error",
    "no-restricted-globals": [
      "error",
      ...["crypto", "WebAssembly", "Worker", "Iterator", "Buffer", ...BROWSER_GLOBALS].map(
        (name) => ({ name, message }),
      ),
    ],
    "no-restricted-properties": [
      "error",
      { property: "toSorted", message },
      { property: "formatToParts", message },
      { object: "Object", property: "groupBy", message },
      { object: "Map", property: "groupBy", message },
      { object: "Array", property: "fromAsync", message },
      ...["RelativeTimeFormat", "PluralRules", "ListFormat", "Segmenter", "DisplayNames"].map(
        (property) => ({ object: "Intl", property, message }),
      ),
      { object: "Alert", property: "prompt", message: "Alert.prompt does nothing on Android." },
    ],
    "no-restricted-syntax": [
      "error",
      {
        selector: `CallExpression[callee.property.name=/^(${ITERATOR_HELPERS})$/][callee.object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([callee.object.callee.object.name="Object"])`,
        message: "Hermes lacks iterator helpers. Spread the iterator into an array.",
      },
      {
        selector: `CallExpression[callee.object.name="Math"][callee.property.name=/^(min|max)$/] > SpreadElement`,
        message: "Spread arguments overflow the Hermes stack on large arrays. Use a loop.",
      },
    ],
  },
};

module.exports = defineConfig([
  { ignores: ["**/dist/", "**/.expo/", "test-results/", "**/expo-env.d.ts"] },
  expoConfig,
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      "@typescript-eslint/no-explicit-any": "error",
      // tsc checks these, and faster.
      "import/namespace": "off",
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
    },
  },
  { files: ["**/*.config.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  hermesConfig,
  ...LAYERS.flatMap((layer, layerIndex) =>
    layer.directories.map((directory, directoryIndex) =>
      createLayerConfig(layer, layerIndex, directory, directoryIndex),
    ),
  ),
]);
