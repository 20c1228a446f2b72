const { defineConfig, globalIgnores } = require("eslint/config");
const expoConfig = require("eslint-config-expo/flat");
const prettierConfig = require("eslint-config-prettier");
const globals = require("globals");

const NON_PRODUCT_FILES = ["dev/**", "e2e/**", "tests/**", "*.config.js"];
const INTL_MEMBERS_MISSING_IN_HERMES = [
  "ListFormat",
  "PluralRules",
  "RelativeTimeFormat",
  "Segmenter"
];

module.exports = defineConfig([
  globalIgnores([
    "**/.expo/",
    ".ci/tools/",
    ".data/",
    "android/",
    "api/schema.d.ts",
    "dist/",
    "ios/",
    "playwright-report/",
    "server/",
    "test-results/"
  ]),
  expoConfig,
  prettierConfig,
  { rules: { "no-unused-vars": ["error", { ignoreRestSiblings: true }] } },
  {
    ignores: NON_PRODUCT_FILES,
    rules: {
      "no-console": "error",
      "no-restricted-globals": ["error", "window", "document", "localStorage", "navigator"],
      "no-restricted-imports": [
        "error",
        {
          paths: ["date-fns", "lucide-react-native"].map((name) => ({
            name,
            message: "Import single modules: the package root adds thousands to the bundle."
          })),
          patterns: [{ group: ["**/dev/**"], message: "Product code must not depend on dev/." }]
        }
      ],
      "no-restricted-properties": [
        "error",
        ...INTL_MEMBERS_MISSING_IN_HERMES.map((property) => ({
          object: "Intl",
          property,
          message: "Hermes does not implement it."
        }))
      ]
    }
  },
  { files: NON_PRODUCT_FILES, languageOptions: { globals: globals.node } },
  { files: ["tests/**"], languageOptions: { globals: globals.jest } },
  // Playwright fixtures receive a callback named `use`, which is not React's hook.
  { files: ["e2e/**"], rules: { "react-hooks/rules-of-hooks": "off" } }
]);
