const expoConfig = require("eslint-config-expo/flat");
const { defineConfig, globalIgnores } = require("eslint/config");
const globals = require("globals");

const VIEW_DIRECTORIES = [
  "./src/screens",
  "./src/components",
  "./src/navigation",
  "./src/context",
  "./src/hooks",
];

/** Imports go one way: screens, components, store, services, domain. */
const IMPORT_ZONES = [
  { target: ["./src", "./domain", "./modules", "./index.js"], from: ["./dev", "./tests", "./e2e"] },
  { target: ["./src", "./domain"], from: "./backend" },
  { target: "./domain", from: ["./src", "./node_modules"] },
  { target: "./src/services", from: [...VIEW_DIRECTORIES, "./src/store"] },
  { target: "./src/store", from: VIEW_DIRECTORIES },
  { target: ["./src/components", "./src/hooks", "./src/context"], from: "./src/screens" },
  { target: VIEW_DIRECTORIES, from: "./src/services/api" },
];

const COLOR_LITERAL = {
  selector: "Literal[value=/^(#[0-9a-f]{3,8}$|rgba?\\()/i]",
  message: "Use a color token from src/styles.",
};

module.exports = defineConfig([
  globalIgnores(["backend/", "**/dist/", "**/.expo/", "**/*.d.ts", "playwright-report/"]),
  expoConfig,
  {
    linterOptions: { reportUnusedDisableDirectives: "error" },
    rules: {
      "import/no-restricted-paths": ["error", { basePath: __dirname, zones: IMPORT_ZONES }],
      // The resolver does not read `exports` maps; Metro and Jest fail on an unresolved import.
      "import/no-unresolved": "off",
      "import/namespace": "off",
      curly: ["error", "multi-line"],
      "no-empty": "error",
      "no-unused-vars": ["error", { argsIgnorePattern: "^_", ignoreRestSiblings: true }],
      "prefer-const": "error",
    },
  },
  {
    files: ["src/**"],
    ignores: ["src/styles/**"],
    rules: {
      "no-restricted-globals": ["error", "__DEV__"],
      "no-restricted-syntax": ["error", COLOR_LITERAL],
    },
  },
  { files: ["tests/**"], languageOptions: { globals: { ...globals.jest, ...globals.node } } },
  {
    files: ["**/*.config.js", "dev/start.js", "e2e/**", "plugins/**", "scripts/**"],
    languageOptions: { globals: globals.node },
    // Playwright names its fixture callback `use`, which this rule takes for React's hook.
    rules: { "react-hooks/rules-of-hooks": "off" },
  },
]);
