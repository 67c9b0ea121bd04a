const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");

const DEV_IMPORT_PATTERN = { group: ["**/dev/**"], message: "Production code must not import from dev/." };

module.exports = defineConfig([
  globalIgnores(["server", "**/dist", "**/.expo", "api/generated", "test-results"]),
  expoConfig,
  { rules: { "no-nested-ternary": "error" } },
  { files: ["**/*.js"], languageOptions: { globals: { __dirname: "readonly" } } },
  {
    files: ["**/*.ts", "**/*.tsx"],
    rules: {
      // tsc checks this, and the rule misreads re-exported native modules.
      "import/namespace": "off",
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/no-non-null-assertion": "error",
    },
  },
  {
    files: ["**/*.ts", "**/*.tsx"],
    ignores: ["__tests__/**", "e2e/**", "bench/**"],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: __dirname } },
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-floating-promises": "error",
    },
  },
  {
    ignores: ["dev/**", "__tests__/**", "e2e/**", "bench/**"],
    rules: { "no-restricted-imports": ["error", { patterns: [DEV_IMPORT_PATTERN] }] },
  },
  {
    files: ["components/space/**"],
    rules: {
      "no-restricted-globals": ["error", "fetch", "XMLHttpRequest", "WebSocket"],
      "no-restricted-imports": [
        "error",
        {
          patterns: [
            {
              regex: "^\\.\\./(?!ui/|\\.\\./(constants|types|utils)/)|async-storage|expo-(file-system|secure-store)",
              message: "The Space stores nothing and makes no request. Import only ui/, constants/, types/ and utils/.",
            },
          ],
        },
      ],
    },
  },
]);
