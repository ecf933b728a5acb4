import js from "@eslint/js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const TOOLING_DIRECTORIES = ["dev", "tests", "benchmarks", "conformance", "evaluation", "faults"];

/** Forbids the files in `directories` to import from `layers` or from tooling. */
function forbidImports(directories, layers) {
  const group = [...layers, ...TOOLING_DIRECTORIES].map((name) => `**/${name}/**`);
  const message = "Imports go one way: routes, controllers, services, queries or adapters, domain.";
  return {
    files: directories.map((name) => (name === "." ? "*.js" : `${name}/**`)),
    rules: { "no-restricted-imports": ["error", { patterns: [{ group, message }] }] },
  };
}

export default defineConfig([
  globalIgnores(["storage/", "**/*.{eta,css,json}"]),
  js.configs.recommended,
  {
    languageOptions: { globals: globals.nodeBuiltin },
    rules: {
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
      curly: ["error", "multi-line"],
      eqeqeq: "error",
    },
  },
  {
    ignores: ["config.js", ...TOOLING_DIRECTORIES.map((name) => `${name}/**`)],
    rules: {
      "no-restricted-properties": [
        "error",
        { object: "process", property: "env", message: "Only config.js reads the environment." },
      ],
    },
  },
  forbidImports([".", "routes", "cli"], []),
  forbidImports(["controllers", "middleware"], ["routes"]),
  forbidImports(["services", "jobs", "views"], ["routes", "controllers", "middleware"]),
  forbidImports(["database", "adapters"], ["routes", "controllers", "middleware", "services"]),
  {
    files: ["tests/**", "conformance/**", "faults/**"],
    languageOptions: { globals: globals.jest },
  },
]);
