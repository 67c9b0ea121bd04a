import eslint from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import typescriptEslint from "typescript-eslint";

export default defineConfig(
  globalIgnores(["dist", "models", "storage"]),
  eslint.configs.recommended,
  typescriptEslint.configs.strict,
  { rules: { "no-nested-ternary": "error", eqeqeq: "error" } },
  {
    files: ["**/*.ts"],
    ignores: ["test/**"],
    extends: [typescriptEslint.configs.recommendedTypeCheckedOnly],
    languageOptions: { parserOptions: { projectService: true, tsconfigRootDir: import.meta.dirname } },
    rules: { "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }] },
  },
  {
    files: ["src/**"],
    rules: {
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["**/dev/**"], message: "Production code must not import from dev/." }] },
      ],
    },
  },
);
