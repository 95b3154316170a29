import expo from "eslint-config-expo/flat.js";
import globals from "globals";

/** Top layer first. A folder may import from its own row and the rows below it. */
const APP_LAYERS = [
  ["root", "stack"],
  ["formWrapper"],
  ["screens"],
  ["components", "hooks"],
  ["redux"],
  ["sync"],
  ["db"],
  ["mail"],
  ["platform"],
  ["theme", "i18n", "utils"],
];
const SERVER_LAYERS = [["api"], ["services"], ["mailbox"], ["repositories"], ["schemas", "core"]];

const downwardOnly = (root, layers) =>
  layers.slice(1).map((layer, index) => ({
    target: layer.map((name) => `${root}/${name}`),
    from: layers.slice(0, index + 1).flatMap((upper) => upper.map((name) => `${root}/${name}`)),
    message: "Imports point down the layer list only.",
  }));

export default [
  { ignores: ["**/dist/", "**/.expo/", "test-results/", "mobile/ios/", "mobile/android/"] },
  ...expo,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/named": "error",
      "no-unused-vars": ["error", { ignoreRestSiblings: true, argsIgnorePattern: "^_" }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": [
        "error",
        {
          basePath: import.meta.dirname,
          zones: [...downwardOnly("mobile/src", APP_LAYERS), ...downwardOnly("server/src", SERVER_LAYERS)],
        },
      ],
    },
  },
  {
    // Node runs these three folders as they are.
    files: ["mobile/src/{mail,db,sync}/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: ["react*", "expo*", "@react*", "node:*", "**/platform/*"] },
      ],
    },
  },
  {
    files: ["{server,tools,test,testkit,e2e}/**", "*.js", "mobile/*.config.js", "mobile/test/**"],
    languageOptions: { globals: globals.node },
    rules: { "react-hooks/rules-of-hooks": "off", "expo/no-dynamic-env-var": "off" },
  },
  { files: ["mobile/test/**"], languageOptions: { globals: globals.jest } },
];
