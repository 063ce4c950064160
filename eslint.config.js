const expo = require("eslint-config-expo/flat");
const { defineConfig } = require("eslint/config");

// Top to bottom. A folder may import only from those after it.
const LAYERS = ["app", "providers", "components", "hooks", "tasks", "store", "services", "lib"];
const BASE = ["types", "constants", "theme", "i18n"];
const TESTS = ["**/*.test.{ts,tsx}", "test/**", "e2e/**"];

const upward = (layers) => ({
  group: layers.flatMap((layer) => [`@/${layer}`, `@/${layer}/*`]),
  message: "Imports point down only: see docs/architecture.md.",
});
const parent = { group: ["../*"], message: "Import from another folder through @/." };
const react = { regex: "^react(-i18next)?$", message: "This folder runs with no screen: no React." };
const platform = { regex: "^(@?expo|@?react-native|node:)", message: "Only services touch the platform." };
const forbid = (files, ...patterns) => ({
  files,
  ignores: TESTS,
  rules: { "no-restricted-imports": ["error", { patterns }] },
});
const EXTRA = { tasks: [react, platform], store: [platform], services: [react], lib: [react, platform] };

module.exports = defineConfig([
  { ignores: ["dist", "android", "ios", ".expo", "public", "data", "expo-env.d.ts"] },
  expo,
  {
    files: ["*.js", "**/*.mjs"],
    languageOptions: { globals: { __dirname: "readonly" } },
  },
  {
    files: ["**/*.{ts,tsx}"],
    ignores: TESTS,
    rules: {
      "@typescript-eslint/explicit-function-return-type": ["error", { allowExpressions: true }],
      "@typescript-eslint/no-explicit-any": "error",
      "@typescript-eslint/consistent-type-imports": ["error", { fixStyle: "inline-type-imports" }],
    },
  },
  ...LAYERS.map((layer, depth) =>
    forbid(
      [`src/${layer}/**`],
      parent,
      ...(depth > 0 ? [upward(LAYERS.slice(0, depth))] : []),
      ...(EXTRA[layer] ?? []),
    ),
  ),
  forbid([`src/{${BASE.join(",")}}/**`], upward(LAYERS)),
  forbid(["server/**"], upward([...LAYERS.filter((layer) => layer !== "lib"), "theme", "i18n"])),
  {
    // Node has these and the phone's Hermes does not, so no test would notice them.
    files: ["src/**"],
    ignores: TESTS,
    rules: {
      "no-restricted-properties": ["error", { property: "toSorted", message: "Hermes has no toSorted." }],
      "no-restricted-syntax": [
        "error",
        { selector: ":function[async=true][generator=true]", message: "Hermes has no async generators." },
      ],
    },
  },
]);
